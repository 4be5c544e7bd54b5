import { withFeatureGate } from '@/components/feature-gate';
import { ReviewScreen } from '@/features/shell/viewer-screens';

export default withFeatureGate('learning', ReviewScreen);
