import { withFeatureGate } from '@/components/feature-gate';
import { AttemptScreen } from '@/features/exams/attempt-screen';

export default withFeatureGate('learning', AttemptScreen);
