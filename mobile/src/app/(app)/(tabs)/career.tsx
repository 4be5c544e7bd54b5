import { withFeatureGate } from '@/components/feature-gate';
import { CareerScreen } from '@/features/career-home/career-screen';

export default withFeatureGate('career', CareerScreen);
