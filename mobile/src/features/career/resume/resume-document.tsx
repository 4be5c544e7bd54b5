import type { Resume } from '@sonbit/contract/career';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { IconCaption } from '@/components/icon-caption';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { CertificateSection } from './certificate-section';
import { ConditionRows } from './condition-rows';
import { EntrySections, ResumeSection } from './entry-sections';

/** Draws everything that an application sends, and nothing else. */
export function ResumeDocument({ resume }: { resume: Resume }): ReactNode {
  const { t } = useTranslation();
  const { displayName, headline, email, summary } = resume;
  return (
    <Card variant="feature">
      <Column gap="xs">
        <Text role="heading" variant="title">
          {displayName}
        </Text>
        {headline ? <Text>{headline}</Text> : null}
        {email ? <IconCaption icon={Mail} text={email} /> : null}
      </Column>
      {summary ? (
        <ResumeSection title={t('career.resume.summary')}>
          <Text>{summary}</Text>
        </ResumeSection>
      ) : null}
      <EntrySections entries={resume} />
      <CertificateSection certificates={resume.certificates} />
      <ResumeSection title={t('career.resume.conditions')}>
        <ConditionRows
          region={resume.prefRegion}
          employment={resume.prefEmployment}
          shift={resume.prefShift}
          salaryKrw={resume.prefMinSalaryKrw}
          salaryLabel={t('career.resume.minSalary')}
        />
      </ResumeSection>
    </Card>
  );
}
