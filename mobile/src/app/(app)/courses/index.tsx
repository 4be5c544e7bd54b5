import { withFeatureGate } from '@/components/feature-gate';
import { CoursesScreen } from '@/features/learning/catalog-screens';

export default withFeatureGate('learning', CoursesScreen);
