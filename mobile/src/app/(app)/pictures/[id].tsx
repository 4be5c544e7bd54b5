import { withFeatureGate } from '@/components/feature-gate';
import { PictureScreen } from '@/features/questions/picture-screen';

export default withFeatureGate('learning', PictureScreen);
