import { withFeatureGate } from '@/components/feature-gate';
import { VerifyEmailScreen } from '@/features/auth/verify-email-screen';

export default withFeatureGate('membership', VerifyEmailScreen);
