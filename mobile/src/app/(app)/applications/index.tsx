import { withFeatureGate } from '@/components/feature-gate';
import { ApplicationsScreen } from '@/features/jobs/applications-screen';

export default withFeatureGate('career', ApplicationsScreen);
