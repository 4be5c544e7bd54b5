import type { Certificate } from '@sonbit/contract/certificates';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-card';
import { joinCaption, useFormatter } from '@/lib/format';
import { formatEarnedDate } from './certificate-text';

function openCertificate(id: string): void {
  router.navigate(`/certificates/${id}`);
}

export function CertificateRow({ certificate }: { certificate: Certificate }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, kind, title, earnedAt } = certificate;
  return (
    <ListRow
      icon={Award}
      tone="success"
      title={title}
      caption={joinCaption(t(`certificates.kinds.${kind}.name`), formatEarnedDate(formatter, earnedAt))}
      onPress={() => openCertificate(id)}
    />
  );
}

export function CertificateButton({ id, variant }: { id: string; variant?: 'secondary' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      icon={Award}
      label={t('certificates.view')}
      onPress={() => openCertificate(id)}
    />
  );
}
