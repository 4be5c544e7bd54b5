import { withFeatureGate } from '@/components/feature-gate';
import { ChangeEmailScreen } from '@/features/auth/change-email-screen';

export default withFeatureGate('membership', ChangeEmailScreen);
