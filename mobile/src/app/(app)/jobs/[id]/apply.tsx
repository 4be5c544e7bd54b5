import { withFeatureGate } from '@/components/feature-gate';
import { ApplyScreen } from '@/features/jobs/apply-screen';

export default withFeatureGate('career', ApplyScreen);
