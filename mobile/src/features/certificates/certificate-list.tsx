import { certificatesApi } from '@sonbit/contract/certificates';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '@/components/virtual-list';
import { useApiList } from '@/lib/api/use-api-query';
import { CertificateRow } from './certificate-links';

export function CertificateList(): ReactNode {
  const { t } = useTranslation();
  const certificatesQuery = useApiList(certificatesApi.listCertificates, { query: {} });
  const action = { label: t('certificates.browseCourses'), onPress: () => router.navigate('/courses') };
  return (
    <VirtualList
      query={certificatesQuery}
      variant="rows"
      renderItem={(certificate) => <CertificateRow certificate={certificate} />}
      empty={{ icon: Award, title: t('certificates.empty'), message: t('certificates.emptyHint'), action }}
    />
  );
}
