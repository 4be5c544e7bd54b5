import { withFeatureGate } from '@/components/feature-gate';
import { LeaveRequestScreen } from '@/features/leave/leave-request-screen';

export default withFeatureGate('leave', LeaveRequestScreen);
