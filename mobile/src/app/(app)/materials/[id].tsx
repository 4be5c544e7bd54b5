import { withFeatureGate } from '@/components/feature-gate';
import { MaterialScreen } from '@/features/learning/viewer/material-screen';

export default withFeatureGate('learning', MaterialScreen);
