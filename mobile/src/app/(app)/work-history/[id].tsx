import { withFeatureGate } from '@/components/feature-gate';
import { EditPositionScreen } from '@/features/career/entries/work-history-screens';

export default withFeatureGate('career', EditPositionScreen);
