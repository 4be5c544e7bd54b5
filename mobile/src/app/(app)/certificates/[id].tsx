import { withFeatureGate } from '@/components/feature-gate';
import { CertificateScreen } from '@/features/certificates/certificate-screen';

export default withFeatureGate('learning', CertificateScreen);
