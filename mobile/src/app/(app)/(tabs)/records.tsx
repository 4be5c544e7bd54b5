import { TAB_FEATURES } from '@sonbit/contract/access';
import { withFeatureGate } from '@/components/feature-gate';
import { RecordsScreen } from '@/features/records/records-screen';

export default withFeatureGate(TAB_FEATURES.records, RecordsScreen);
