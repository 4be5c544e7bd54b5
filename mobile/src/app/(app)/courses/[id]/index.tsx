import { withFeatureGate } from '@/components/feature-gate';
import { CourseScreen } from '@/features/learning/course-screen';

export default withFeatureGate('learning', CourseScreen);
