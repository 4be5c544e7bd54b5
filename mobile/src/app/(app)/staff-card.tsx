import { withFeatureGate } from '@/components/feature-gate';
import { StaffCardScreen } from '@/features/staff-card/staff-card-screen';

export default withFeatureGate('idCard', StaffCardScreen);
