import type { Resume, SharedProfile } from '@sonbit/contract/career';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { joinCaption, useFormatter } from '@/lib/format';
import { formatMonth, formatPeriod } from '../entries/format-period';
import { VerifyStatusPill } from '../entries/verify-status';

export function ResumeSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <Divider />
      <Column>
        <Text role="heading" variant="label" color="primary">
          {title}
        </Text>
        {children}
      </Column>
    </>
  );
}

/** The work history, skills and qualifications of a résumé or a profile. An empty section is omitted. */
export function EntrySections({ entries }: { entries: Resume | SharedProfile }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { workHistory, skills, qualifications } = entries;
  return (
    <>
      {workHistory.length > 0 && (
        <ResumeSection title={t('career.workHistory.title')}>
          {workHistory.map((position) => (
            <Column key={position.id} gap="none">
              <Text variant="strong">{position.role}</Text>
              <Text>{position.employer}</Text>
              <Text variant="caption">{formatPeriod(formatter, position)}</Text>
            </Column>
          ))}
        </ResumeSection>
      )}
      {skills.length > 0 && (
        <ResumeSection title={t('career.skills.title')}>
          <Row gap="sm" isWrapping>
            {skills.map(({ id, name }) => (
              <Pill key={id} label={name} />
            ))}
          </Row>
        </ResumeSection>
      )}
      {qualifications.length > 0 && (
        <ResumeSection title={t('career.qualifications.title')}>
          {qualifications.map((qualification) => (
            <Column key={qualification.id} gap="none">
              <Row gap="xs" justify="space-between" isWrapping>
                <Text variant="strong">{qualification.name}</Text>
                <VerifyStatusPill status={qualification.verifyStatus} />
              </Row>
              {'issuer' in qualification && (
                <Text variant="caption">
                  {joinCaption(qualification.issuer, formatMonth(formatter, qualification.issuedOn))}
                </Text>
              )}
            </Column>
          ))}
        </ResumeSection>
      )}
    </>
  );
}
