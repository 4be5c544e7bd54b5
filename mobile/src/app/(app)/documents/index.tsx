import { withFeatureGate } from '@/components/feature-gate';
import { DocumentsScreen } from '@/features/documents/documents-screen';

export default withFeatureGate('documents', DocumentsScreen);
