import { withFeatureGate } from '@/components/feature-gate';
import { SkillsScreen } from '@/features/career/entries/skill-screens';

export default withFeatureGate('career', SkillsScreen);
