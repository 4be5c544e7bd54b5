import { withFeatureGate } from '@/components/feature-gate';
import { DocumentFormScreen } from '@/features/documents/document-form-screen';

export default withFeatureGate('documents', DocumentFormScreen);
