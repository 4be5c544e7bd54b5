import type { MaterialSummary, MaterialType } from '@sonbit/contract/learning';
import { getResumePosition } from '@sonbit/contract/learning-rules';
import type { TFunction } from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import type { IconComponent } from '@/components/icon';
import { formatDuration, joinCaption } from '@/lib/format';

export const MATERIAL_ICONS: Record<MaterialType, IconComponent> = {
  card: Layers,
  document: FileText,
  video: Play,
};

/** "10 cards", "Document · 6 pages" or "Video · 5:40". */
export function describeLength(t: TFunction, { type, length }: MaterialSummary): string {
  if (type === 'card') return t('learning.cardCount', { count: length });
  const lengthText = type === 'video' ? formatDuration(length) : t('learning.pageCount', { count: length });
  return joinCaption(t(`learning.types.${type}`), length > 0 && lengthText);
}

/** "8 cards left", "Document · 4 pages left" or "Video · 2:10 left". */
export function describeRemainingLength(t: TFunction, material: MaterialSummary): string {
  const { type, length } = material;
  const count = length - getResumePosition(material);
  if (type === 'card') return t('learning.cardsLeft', { count });
  const remainingText =
    type === 'video'
      ? t('learning.timeLeft', { time: formatDuration(count) })
      : t('learning.pagesLeft', { count });
  return joinCaption(t(`learning.types.${type}`), length > 0 && remainingText);
}

/** "card 4", "p. 2" or "1:12". */
export function describePosition(t: TFunction, type: MaterialType, position: number): string {
  return type === 'video'
    ? formatDuration(position)
    : t(`learning.positions.${type}`, { number: position + 1 });
}

/** "Cards · 4 / 12" or "Video · 2:10 left". */
export function describeProgress(t: TFunction, material: MaterialSummary): string {
  const { type, length } = material;
  if (type === 'video') return describeRemainingLength(t, material);
  const progressText = `${getResumePosition(material) + 1} / ${length}`;
  return joinCaption(t(`learning.types.${type}`), length > 0 && progressText);
}
