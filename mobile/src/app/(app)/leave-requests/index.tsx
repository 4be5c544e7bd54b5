import { withFeatureGate } from '@/components/feature-gate';
import { LeaveHistoryScreen } from '@/features/leave/leave-history-screen';

export default withFeatureGate('leave', LeaveHistoryScreen);
