import { withFeatureGate } from '@/components/feature-gate';
import { PracticeScreen } from '@/features/practice/practice-screen';

export default withFeatureGate('learning', PracticeScreen);
