import { withFeatureGate } from '@/components/feature-gate';
import { BookingScreen } from '@/features/training/bookings/booking-screen';

export default withFeatureGate('training', BookingScreen);
