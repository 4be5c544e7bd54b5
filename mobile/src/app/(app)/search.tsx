import { withFeatureGate } from '@/components/feature-gate';
import { SearchScreen } from '@/features/learning/search/search-screen';

export default withFeatureGate('learning', SearchScreen);
