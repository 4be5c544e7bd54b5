import { withFeatureGate } from '@/components/feature-gate';
import { LearnScreen } from '@/features/learning/home/learn-screen';

export default withFeatureGate('learning', LearnScreen);
