import { withFeatureGate } from '@/components/feature-gate';
import { JobScreen } from '@/features/jobs/job-screen';

export default withFeatureGate('career', JobScreen);
