import { withFeatureGate } from '@/components/feature-gate';
import { ProgramScreen } from '@/features/training/program-screen';

export default withFeatureGate('training', ProgramScreen);
