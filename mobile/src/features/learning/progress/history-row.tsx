import type { HistoryEntry } from '@sonbit/contract/learning';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-card';
import { ScorePill } from '@/features/exams/score-pill';
import { MATERIAL_ICONS } from '@/features/study/material-labels';
import { openMaterial } from '@/features/study/material-links';
import { joinCaption, useFormatter } from '@/lib/format';

/** A renewed lesson has one entry for each completion. */
export function getHistoryKey({ id, occurredAt }: HistoryEntry): string {
  return `${id}/${occurredAt}`;
}

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const day = useFormatter().formatRelativeDay(entry.occurredAt);
  if (entry.type !== 'exam') {
    return (
      <ListRow
        icon={MATERIAL_ICONS[entry.type]}
        title={entry.title}
        caption={joinCaption(t('learning.completed'), day, entry.archived && t('learning.withdrawn'))}
        tone={entry.archived ? 'muted' : 'primary'}
        onPress={entry.archived ? undefined : () => openMaterial(entry.id)}
      />
    );
  }
  return (
    <ListRow
      icon={Award}
      tone={entry.passed ? 'success' : 'danger'}
      title={entry.title}
      caption={joinCaption(t('exams.exam'), day)}
      pill={<ScorePill result={entry} />}
      onPress={() => router.navigate(`/attempts/${entry.id}`)}
    />
  );
}
