import { withFeatureGate } from '@/components/feature-gate';
import { EditProfileScreen } from '@/features/career/profile/edit-profile-screen';

export default withFeatureGate('career', EditProfileScreen);
