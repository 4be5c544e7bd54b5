import { withFeatureGate } from '@/components/feature-gate';
import { RoundScreen } from '@/features/practice/round-screen';

export default withFeatureGate('learning', RoundScreen);
