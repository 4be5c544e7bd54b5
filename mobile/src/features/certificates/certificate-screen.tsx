import { canUseFeature } from '@sonbit/contract/access';
import { type Certificate, certificatesApi } from '@sonbit/contract/certificates';
import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getDevice } from '@/lib/device';
import { useFormatter } from '@/lib/format';
import { useLocale } from '@/lib/i18n';
import { logFailure } from '@/lib/log';
import { useAccount } from '@/lib/session/session-provider';
import { showToast } from '@/lib/toast';
import { CertificateCard } from './certificate-card';
import { buildCertificateHtml } from './certificate-html';
import { buildCertificateText } from './certificate-text';
import { ResumeSwitch } from './resume-switch';

function ShareButton({ certificate }: { certificate: Certificate }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const locale = useLocale();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCertificate(): Promise<void> {
    const text = buildCertificateText(t, formatter, certificate);
    setIsSharing(true);
    try {
      await getDevice().printer.sharePdf({
        html: buildCertificateHtml(text, locale),
        title: `${text.heading} ${certificate.number}`,
      });
    } catch (error) {
      logFailure('Certificate sharing')(error);
      showToast(t('certificates.shareFailed'), 'danger');
    }
    setIsSharing(false);
  }

  return (
    <Button icon={Share2} label={t('certificates.share')} isBusy={isSharing} onPress={shareCertificate} />
  );
}

export function CertificateScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasResume = canUseFeature(useAccount(), 'career');
  const { id } = useLocalSearchParams<{ id: string }>();
  const certificateQuery = useApiQuery(certificatesApi.getCertificate, { params: { id } });
  const certificate = getVisibleData(certificateQuery);
  return (
    <Screen
      header={<DetailHeader title={t('certificates.title')} parentHref="/certificates" />}
      footer={certificate && <ShareButton certificate={certificate} />}
      onRefresh={certificateQuery.refetch}
    >
      <QueryState query={certificateQuery} skeleton={['page']}>
        {(data) => (
          <>
            <CertificateCard text={buildCertificateText(t, formatter, data)} />
            {hasResume && <ResumeSwitch certificate={data} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
