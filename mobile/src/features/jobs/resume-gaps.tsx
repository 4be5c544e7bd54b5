import type { Account } from '@sonbit/contract/auth';
import type { Resume } from '@sonbit/contract/career';
import { router } from 'expo-router';
import FileUser from 'lucide-react-native/icons/file-user';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/list-card';
import { Section } from '@/components/section';
import { SKILLS, WORK_HISTORY } from '@/features/career/entries/entry-kinds';

const GAP_LINKS = {
  summary: { icon: FileUser, href: '/resume/edit' },
  workHistory: { icon: WORK_HISTORY.icon, href: '/work-history/new' },
  skills: { icon: SKILLS.icon, href: '/skills/new' },
  email: { icon: Mail, href: '/verify-email' },
};

type ResumeGap = keyof typeof GAP_LINKS;

/** Lists what an employer would miss. None blocks an application: a first job comes with no work history. */
export function listResumeGaps(resume: Resume, account: Account): ResumeGap[] {
  const gaps: ResumeGap[] = [];
  if (resume.summary === '') gaps.push('summary');
  if (resume.workHistory.length === 0) gaps.push('workHistory');
  if (resume.skills.length === 0 && resume.qualifications.length === 0) gaps.push('skills');
  if (!account.verified) gaps.push('email');
  return gaps;
}

export function ResumeGapsSection({ gaps }: { gaps: ResumeGap[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('jobs.gaps.title')}>
      <ListCard>
        {gaps.map((gap) => (
          <ListRow
            key={gap}
            icon={GAP_LINKS[gap].icon}
            tone="warning"
            title={t(`jobs.gaps.items.${gap}`)}
            onPress={() => router.navigate(GAP_LINKS[gap].href)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
