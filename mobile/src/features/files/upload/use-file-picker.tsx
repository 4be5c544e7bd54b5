import { useMutation } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FORM_INPUT_MUTATION_KEY } from '@/components/form-screen';
import { ListCard, ListRow } from '@/components/list-card';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { usePermissionPrompt } from '@/components/use-permission-prompt';
import type { LocalFile } from '@/lib/device';
import { useSession } from '@/lib/session/session-provider';
import { useDisclosure } from '@/lib/use-disclosure';
import { pickFileForRoute, takeRecoveredFile } from './interrupted-pick';
import { CAMERA_PERMISSION, type FileSource } from './pick-file';
import { type PreparedUpload, prepareUpload } from './prepare-upload';

const SOURCE_ICONS = { camera: Camera, library: Images, files: FolderOpen };

interface FilePickerOptions {
  title: string;
  allowsPdf: boolean;
  onPick(upload: PreparedUpload): void;
}

interface FilePicker {
  open(): void;
  isPreparing: boolean;
  /** Why the last picked file was refused. */
  error: Error | null;
  /** Render this in the screen. */
  sheet: ReactNode;
}

export function useFilePicker({ title, allowsPdf, onPick }: FilePickerOptions): FilePicker {
  const { t } = useTranslation();
  const session = useSession();
  const route = usePathname();
  const sourceSheet = useDisclosure();
  const preparation = useMutation({ mutationKey: FORM_INPUT_MUTATION_KEY, mutationFn: prepareUpload });
  const pick = useMutation({
    async mutationFn(source: FileSource | LocalFile) {
      const file = typeof source === 'string' ? await pickFileForRoute(session, route, source) : source;
      if (file) onPick(await preparation.mutateAsync(file));
    },
  });
  useEffect(() => {
    const recoveredFile = takeRecoveredFile(session, route);
    if (recoveredFile) pick.mutate(recoveredFile);
  }, [session, route, pick.mutate]);
  const cameraPrompt = usePermissionPrompt({
    permission: CAMERA_PERMISSION,
    rationale: { icon: Camera, title: t('files.camera.title'), message: t('files.camera.message') },
    denied: {
      icon: CameraOff,
      title: t('files.camera.deniedTitle'),
      message: t('files.camera.deniedMessage'),
    },
    onGranted: () => pick.mutate('camera'),
  });

  function selectSource(source: FileSource): void {
    sourceSheet.close();
    if (source === 'camera') cameraPrompt.ensurePermission();
    else pick.mutate(source);
  }

  const sources: FileSource[] = allowsPdf ? ['camera', 'library', 'files'] : ['camera', 'library'];
  const sheet = sourceSheet.isOpen ? (
    <Sheet title={title} onClose={sourceSheet.close}>
      <ListCard>
        {sources.map((source) => (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`files.sources.${source}`)}
            onPress={() => selectSource(source)}
          />
        ))}
      </ListCard>
      {allowsPdf && (
        <Text variant="caption" isCentered>
          {t('files.limits')}
        </Text>
      )}
    </Sheet>
  ) : (
    cameraPrompt.sheet
  );
  return { open: sourceSheet.open, isPreparing: pick.isPending, error: pick.error, sheet };
}
