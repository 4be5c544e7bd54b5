import { withFeatureGate } from '@/components/feature-gate';
import { SearchScreen } from '@/features/learning/catalog-screens';

export default withFeatureGate('learning', SearchScreen);
