import { TAB_FEATURES } from '@sonbit/contract/access';
import { withFeatureGate } from '@/components/feature-gate';
import { WorkScreen } from '@/features/work/work-screen';

export default withFeatureGate(TAB_FEATURES.work, WorkScreen);
