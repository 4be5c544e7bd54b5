import { withFeatureGate } from '@/components/feature-gate';
import { DeleteAccountScreen } from '@/features/auth/delete-account-screen';

export default withFeatureGate('membership', DeleteAccountScreen);
