import { withFeatureGate } from '@/components/feature-gate';
import { PositionFormScreen } from '@/features/career/entries/work-history-screens';

export default withFeatureGate('career', PositionFormScreen);
