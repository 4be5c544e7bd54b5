import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailHeader } from '@/components/header';
import type { IconComponent } from '@/components/icon';
import { ListCard, ListRow } from '@/components/list-card';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { RemoveItemSheet } from '@/features/files/saved/remove-item-sheet';
import { type SavedItem, sumPartBytes } from '@/features/files/saved/saved-item';
import { useSavedItems, useSaveStatus } from '@/features/files/saved/use-saved-items';
import { joinCaption, useFormatter } from '@/lib/format';
import { useCanUseFeature, useSession } from '@/lib/session/session-provider';
import { useDisclosure } from '@/lib/use-disclosure';
import { clearCache, useCacheSize } from './offline-data';

const KIND_ICONS: Record<SavedItem['kind'], IconComponent> = { course: BookOpen, booking: Ticket };

function SavedItemRow({
  route,
  item: { kind, title, parts },
}: {
  route: string;
  item: SavedItem;
}): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const status = useSaveStatus(route);
  const removeSheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={KIND_ICONS[kind]}
        title={title}
        caption={joinCaption(
          t(`offline.kinds.${kind}`),
          formatBytes(sumPartBytes(parts)),
          !status?.isComplete && status?.label,
        )}
        action={
          <IconButton
            icon={Trash}
            label={t('offline.remove.button', { title })}
            color="danger"
            isPlain
            onPress={removeSheet.open}
          />
        }
        onPress={() => router.navigate(route)}
      />
      {removeSheet.isOpen && <RemoveItemSheet route={route} title={title} onClose={removeSheet.close} />}
    </>
  );
}

function CacheRow(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const session = useSession();
  const sheet = useDisclosure();
  const sizeQuery = useCacheSize();
  const clearData = useMutation({
    mutationFn: () => clearCache(session),
    onSuccess: () => sizeQuery.refetch().then(sheet.close),
  });
  return (
    <>
      <ListRow
        icon={Clock}
        tone="warning"
        title={formatBytes(sizeQuery.data ?? 0)}
        caption={t('offline.cache.hint')}
        action={
          <IconButton
            icon={Trash}
            label={t('offline.cache.button')}
            color="danger"
            isPlain
            isDisabled={sizeQuery.data === 0}
            onPress={sheet.open}
          />
        }
      />
      {sheet.isOpen && (
        <ConfirmSheet
          icon={HardDrive}
          title={t('offline.cache.clearTitle')}
          message={t('offline.cache.clearMessage')}
          confirmLabel={t('offline.cache.clear')}
          isBusy={clearData.isPending}
          error={clearData.error}
          onConfirm={() => clearData.mutate()}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function OfflineDataScreen(): ReactNode {
  const { t } = useTranslation();
  const canLearn = useCanUseFeature('learning');
  const items = Object.entries(useSavedItems()).sort(([, a], [, b]) => a.title.localeCompare(b.title));
  return (
    <Screen header={<DetailHeader title={t('offline.title')} parentHref="/me" />}>
      <Section title={t('offline.savedItems')}>
        <ListCard>
          {items.map(([route, item]) => (
            <SavedItemRow key={route} route={route} item={item} />
          ))}
          {items.length === 0 && (
            <ListRow
              icon={Download}
              tone="muted"
              title={t('offline.empty')}
              {...(canLearn && {
                caption: t('offline.emptyHint'),
                onPress: () => router.navigate('/courses'),
              })}
            />
          )}
        </ListCard>
      </Section>
      <Section title={t('offline.cache.title')}>
        <ListCard>
          <CacheRow />
        </ListCard>
      </Section>
    </Screen>
  );
}
