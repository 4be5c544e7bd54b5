import type { Resume } from '@sonbit/contract/career';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { formatEarnedDate } from '@/features/certificates/certificate-text';
import { joinCaption, useFormatter } from '@/lib/format';
import { ResumeSection } from './entry-sections';

export function CertificateSection({ certificates }: Pick<Resume, 'certificates'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (certificates.length === 0) return null;
  return (
    <ResumeSection title={t('certificates.listTitle')}>
      {certificates.map(({ id, title, earnedAt, number }) => (
        <Column key={id} gap="none">
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="strong">{title}</Text>
            <Pill tone="success" icon={Award} label={t('certificates.resume.issuedThrough')} />
          </Row>
          <Text variant="caption">{joinCaption(formatEarnedDate(formatter, earnedAt), number)}</Text>
        </Column>
      ))}
    </ResumeSection>
  );
}
