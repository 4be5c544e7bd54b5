import { withFeatureGate } from '@/components/feature-gate';
import { PictureScreen } from '@/features/study/picture-screen';

export default withFeatureGate('learning', PictureScreen);
