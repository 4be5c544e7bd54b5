import { withFeatureGate } from '@/components/feature-gate';
import { JobsScreen } from '@/features/jobs/jobs-screen';

export default withFeatureGate('career', JobsScreen);
