import { withFeatureGate } from '@/components/feature-gate';
import { ProgressScreen } from '@/features/learning/progress/progress-screen';

export default withFeatureGate('learning', ProgressScreen);
