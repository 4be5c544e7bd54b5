import { withFeatureGate } from '@/components/feature-gate';
import { QualificationsScreen } from '@/features/career/entries/qualification-screens';

export default withFeatureGate('career', QualificationsScreen);
