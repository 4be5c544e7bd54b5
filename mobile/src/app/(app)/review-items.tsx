import { withFeatureGate } from '@/components/feature-gate';
import { ReviewItemsScreen } from '@/features/review/review-items-screen';

export default withFeatureGate('learning', ReviewItemsScreen);
