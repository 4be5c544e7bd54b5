import { withFeatureGate } from '@/components/feature-gate';
import { HistoryScreen } from '@/features/learning/progress/history-screen';

export default withFeatureGate('learning', HistoryScreen);
