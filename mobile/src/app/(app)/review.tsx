import { withFeatureGate } from '@/components/feature-gate';
import { ReviewScreen } from '@/features/review/review-screen';

export default withFeatureGate('learning', ReviewScreen);
