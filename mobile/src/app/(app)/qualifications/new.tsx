import { withFeatureGate } from '@/components/feature-gate';
import { QualificationFormScreen } from '@/features/career/entries/qualification-screens';

export default withFeatureGate('career', QualificationFormScreen);
