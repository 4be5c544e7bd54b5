import type { CareerHome } from '@sonbit/contract/career-home';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import FileUser from 'lucide-react-native/icons/file-user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/list-card';
import { QUALIFICATIONS, SKILLS, WORK_HISTORY } from '@/features/career/entries/entry-kinds';
import { joinCaption } from '@/lib/format';

const STATUS_ORDER = ['verified', 'pending', 'rejected', 'unverified'] as const;

function describeResume(t: TFunction, { preferredConditions }: CareerHome): string {
  if (!preferredConditions) return t('career.resume.unsaved');
  const { prefRegion, prefEmployment, prefShift } = preferredConditions;
  return joinCaption(
    t(prefRegion ? `jobs.regions.${prefRegion}` : 'career.resume.anyRegion'),
    prefEmployment && t(`jobs.employmentTypes.${prefEmployment}`),
    prefShift !== 'any' && t(`jobs.shifts.${prefShift}`),
  );
}

function describeQualifications(t: TFunction, { qualificationCounts }: CareerHome): string {
  const parts = STATUS_ORDER.map((status) => {
    const count = qualificationCounts[status];
    return count !== undefined && t(`career.verifyStatuses.${status}.count`, { count });
  });
  return joinCaption(...parts);
}

export function CareerMenu({ home }: { home: CareerHome }): ReactNode {
  const { t } = useTranslation();
  const { positionCount, skillCount } = home;
  const entryRows = [
    {
      kind: WORK_HISTORY,
      caption: positionCount > 0 && t('career.workHistory.count', { count: positionCount }),
    },
    { kind: SKILLS, caption: skillCount > 0 && t('career.skills.count', { count: skillCount }) },
    { kind: QUALIFICATIONS, caption: describeQualifications(t, home) },
  ];
  return (
    <ListCard>
      <ListRow
        icon={FileUser}
        title={t('career.resume.title')}
        caption={describeResume(t, home)}
        onPress={() => router.navigate('/resume')}
      />
      {entryRows.map(({ kind: { name, href, icon, tone }, caption }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`career.${name}.title`)}
          caption={caption || t(`career.${name}.empty`)}
          onPress={() => router.navigate(href)}
        />
      ))}
    </ListCard>
  );
}
