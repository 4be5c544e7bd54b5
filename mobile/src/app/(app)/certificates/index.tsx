import { withFeatureGate } from '@/components/feature-gate';
import { CertificatesScreen } from '@/features/certificates/certificates-screen';

export default withFeatureGate('learning', CertificatesScreen);
