import { withFeatureGate } from '@/components/feature-gate';
import { ApplicationScreen } from '@/features/jobs/application-screen';

export default withFeatureGate('career', ApplicationScreen);
