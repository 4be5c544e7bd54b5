import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { CertificateList } from './certificate-list';

export function CertificatesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      layout="list"
      header={<DetailHeader title={t('certificates.listTitle')} parentHref="/progress" />}
    >
      <CertificateList />
    </Screen>
  );
}
