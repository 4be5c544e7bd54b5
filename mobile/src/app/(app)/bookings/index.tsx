import { withFeatureGate } from '@/components/feature-gate';
import { BookingsScreen } from '@/features/training/bookings/bookings-screen';

export default withFeatureGate('training', BookingsScreen);
