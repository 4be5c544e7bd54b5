import { withFeatureGate } from '@/components/feature-gate';
import { ApplyScreen } from '@/features/training/apply-screen';

export default withFeatureGate('training', ApplyScreen);
