import { withFeatureGate } from '@/components/feature-gate';
import { ResumeScreen } from '@/features/career/resume/resume-screen';

export default withFeatureGate('career', ResumeScreen);
