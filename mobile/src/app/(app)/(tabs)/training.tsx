import { withFeatureGate } from '@/components/feature-gate';
import { TrainingScreen } from '@/features/training/catalog/training-screen';

export default withFeatureGate('training', TrainingScreen);
