import type { Material } from '@sonbit/contract/learning';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledIcon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { useStoredFile } from '@/features/files/queries';
import { useIsNarrow } from '@/theme/use-is-narrow';

/** "Completed", or else "Saved" once the file is on the device. */
export function LessonStatus({ material }: { material: Material<'document' | 'video'> }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isSaved = useStoredFile(material.body.file.id) !== undefined;
  const isCompleted = material.progress?.completed;
  if (!isCompleted && !isSaved) return null;
  const status = isCompleted
    ? { icon: CircleCheck, label: t('learning.completed') }
    : { icon: HardDrive, label: t('learning.saved') };
  return isNarrow ? <LabeledIcon color="success" {...status} /> : <Pill tone="success" {...status} />;
}
