import { withFeatureGate } from '@/components/feature-gate';
import { LeaveFormScreen } from '@/features/leave/leave-form-screen';

export default withFeatureGate('leave', LeaveFormScreen);
