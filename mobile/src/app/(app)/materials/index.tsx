import { withFeatureGate } from '@/components/feature-gate';
import { MaterialsScreen } from '@/features/learning/catalog-screens';

export default withFeatureGate('learning', MaterialsScreen);
