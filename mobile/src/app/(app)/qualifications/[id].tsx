import { withFeatureGate } from '@/components/feature-gate';
import { EditQualificationScreen } from '@/features/career/entries/qualification-screens';

export default withFeatureGate('career', EditQualificationScreen);
