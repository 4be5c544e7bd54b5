import { withFeatureGate } from '@/components/feature-gate';
import { EditResumeScreen } from '@/features/career/resume/edit-resume-screen';

export default withFeatureGate('career', EditResumeScreen);
