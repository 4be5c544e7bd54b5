import { withFeatureGate } from '@/components/feature-gate';
import { ExamStartScreen } from '@/features/exams/exam-start-screen';

export default withFeatureGate('learning', ExamStartScreen);
