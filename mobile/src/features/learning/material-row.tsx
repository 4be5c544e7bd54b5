import { isContentLocked } from '@sonbit/contract/access';
import { learningApi, type MaterialSummary } from '@sonbit/contract/learning';
import { useQueryClient } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, LabeledIcon } from '@/components/icon';
import { ListRow } from '@/components/list-card';
import { Pill } from '@/components/pill';
import { useStoredFile } from '@/features/files/queries';
import { useIsPartSaved } from '@/features/files/saved/use-saved-items';
import { describeLength, describeRemainingLength, MATERIAL_ICONS } from '@/features/study/material-labels';
import { openMaterial } from '@/features/study/material-links';
import { getQueryKey } from '@/lib/api/query-keys';
import { useIsOnline } from '@/lib/connectivity';
import { joinCaption } from '@/lib/format';
import { useAccount } from '@/lib/session/session-provider';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';
import { useAssignmentStatus } from './assignment-status';

export function useIsAvailableOffline(id: string): boolean {
  const material = useQueryClient().getQueryData(getQueryKey(learningApi.getMaterial, { params: { id } }));
  const storedFile = useStoredFile(material?.type === 'document' ? material.body.file.id : undefined);
  const isSaved = useIsPartSaved(id);
  return isSaved || material?.type === 'card' || storedFile !== undefined;
}

interface MaterialRowProps {
  material: MaterialSummary;
  /** Set when the row is a lesson of a course. */
  lesson?: { courseId: string; number: number; isNext: boolean };
}

export function MaterialRow({ material, lesson }: MaterialRowProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = isContentLocked(useAccount(), material);
  const hasTile = !useIsVeryNarrow();
  const isOnline = useIsOnline();
  const isAvailableOffline = useIsAvailableOffline(material.id);
  const isCompleted = material.progress?.completed;
  const assignmentStatus = useAssignmentStatus(isCompleted ? null : material.assignment);
  const isInProgress = material.progress !== null && !isCompleted;
  const lengthText = isInProgress ? describeRemainingLength(t, material) : describeLength(t, material);

  function getDetail(): string | undefined {
    if (isLocked) return t('learning.verifyToOpen');
    if (!isOnline) return t(isAvailableOffline ? 'common.savedOffline' : 'common.needsConnection');
    return lesson ? undefined : t(`common.fields.${material.fieldTag}`);
  }

  function renderStatusIcon(): ReactNode {
    if (isLocked) return <LabeledIcon icon={Lock} size={18} label={t('common.notAvailable')} />;
    if (isCompleted)
      return <LabeledIcon icon={CircleCheck} color="success" size={22} label={t('learning.completed')} />;
    return null;
  }

  function renderPill(): ReactNode {
    if (isLocked) return null;
    if (lesson?.isNext) return <Pill tone="primary" label={t('learning.nextLesson')} />;
    return assignmentStatus && <Pill {...assignmentStatus} />;
  }

  return (
    <ListRow
      leading={
        hasTile && (
          <IconTile
            icon={MATERIAL_ICONS[material.type]}
            tone={isLocked ? 'muted' : 'primary'}
            isSolid={lesson?.isNext}
          />
        )
      }
      title={lesson ? `${lesson.number}. ${material.title}` : material.title}
      caption={joinCaption(lengthText, getDetail())}
      trailing={renderStatusIcon()}
      pill={renderPill()}
      onPress={() => openMaterial(material.id, { courseId: lesson?.courseId })}
    />
  );
}
