import { withFeatureGate } from '@/components/feature-gate';
import { WorkHistoryScreen } from '@/features/career/entries/work-history-screens';

export default withFeatureGate('career', WorkHistoryScreen);
