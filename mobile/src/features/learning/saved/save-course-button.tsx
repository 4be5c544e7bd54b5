import { courseDownloadApi } from '@sonbit/contract/course-download';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { ProgressBar } from '@/components/progress';
import { RemoveItemSheet } from '@/features/files/saved/remove-item-sheet';
import { SaveErrorBanner } from '@/features/files/saved/save-error-banner';
import { sumPartBytes } from '@/features/files/saved/saved-item';
import { useSaveStatus } from '@/features/files/saved/use-saved-items';
import { useApiQuery } from '@/lib/api/use-api-query';
import { joinCaption, useFormatter } from '@/lib/format';
import { useSession } from '@/lib/session/session-provider';
import { showErrorToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';
import { downloadCourse, getCourseRoute, saveCourse, toCourseContent } from './saved-courses';

/** Saves the course, and then shows its state and offers to remove it. */
export function SaveCourseButton({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const session = useSession();
  const removeSheet = useDisclosure();
  const route = getCourseRoute(courseId);
  const status = useSaveStatus(route);
  const input = { params: { id: courseId } };
  const manifest = useApiQuery(courseDownloadApi.getManifest, input, { isTransient: true }).data;

  async function startSaving(): Promise<void> {
    await saveCourse(session, manifest ?? (await session.api.call(courseDownloadApi.getManifest, input)));
  }

  if (manifest?.lessons.length === 0 && !status) return null;
  const size = manifest && formatBytes(sumPartBytes(toCourseContent(manifest).parts));
  return (
    <>
      {status ? (
        <Chip
          icon={status.isComplete ? CircleCheck : Download}
          tone={status.isComplete ? 'success' : 'primary'}
          label={status.label}
          onPress={removeSheet.open}
        />
      ) : (
        <Chip
          icon={Download}
          tone="primary"
          label={joinCaption(t('offline.save'), size)}
          onPress={() => startSaving().catch(showErrorToast)}
        />
      )}
      {status && removeSheet.isOpen && (
        <RemoveItemSheet route={route} title={status.item.title} onClose={removeSheet.close} />
      )}
    </>
  );
}

/** The progress of an unfinished download, or the reason that it stopped. */
export function SaveCourseProgress({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const route = getCourseRoute(courseId);
  const status = useSaveStatus(route);
  if (!status || status.isComplete) return null;
  if (status.error)
    return <SaveErrorBanner route={route} onRetry={() => downloadCourse(session, courseId)} />;
  return <ProgressBar label={t('files.downloading')} fraction={status.percent / 100} />;
}
