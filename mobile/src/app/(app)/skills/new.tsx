import { withFeatureGate } from '@/components/feature-gate';
import { SkillFormScreen } from '@/features/career/entries/skill-screens';

export default withFeatureGate('career', SkillFormScreen);
