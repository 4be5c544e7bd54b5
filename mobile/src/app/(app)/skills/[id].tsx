import { withFeatureGate } from '@/components/feature-gate';
import { EditSkillScreen } from '@/features/career/entries/skill-screens';

export default withFeatureGate('career', EditSkillScreen);
