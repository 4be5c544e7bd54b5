import { withFeatureGate } from '@/components/feature-gate';
import { MaterialScreen } from '@/features/shell/viewer-screens';

export default withFeatureGate('learning', MaterialScreen);
