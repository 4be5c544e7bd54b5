import Gauge from 'lucide-react-native/icons/gauge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { OptionSheet } from '@/components/option-sheet';
import { usePreferences } from '@/lib/preferences';
import { useDisclosure } from '@/lib/use-disclosure';
import { useIsNarrow } from '@/theme/use-is-narrow';

export const SKIP_SECONDS = 10;
const RATE_OPTIONS = [0.75, 1, 1.25, 1.5, 1.75, 2].map((value) => ({ value, label: `${value}×` }));

/** Back, forward and the speed, followed by `children`. */
export function PlaybackChips({
  onSkip,
  children,
}: {
  onSkip(direction: 1 | -1): void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const rateSheet = useDisclosure();
  const playbackRate = usePreferences((preferences) => preferences.playbackRate);
  const skipValues = { seconds: SKIP_SECONDS };
  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <Row gap="xs">
        <Chip
          icon={RotateCcw}
          label={String(SKIP_SECONDS)}
          accessibleName={t('files.skipBack', skipValues)}
          onPress={() => onSkip(-1)}
        />
        <Chip
          icon={RotateCw}
          label={String(SKIP_SECONDS)}
          accessibleName={t('files.skipForward', skipValues)}
          onPress={() => onSkip(1)}
        />
      </Row>
      <Row gap="xs">
        <Chip
          icon={isNarrow ? undefined : Gauge}
          label={`${playbackRate}×`}
          accessibleName={`${t('files.speed')}: ${playbackRate}×`}
          onPress={rateSheet.open}
        />
        {children}
      </Row>
      {rateSheet.isOpen && (
        <OptionSheet
          label={t('files.speed')}
          options={RATE_OPTIONS}
          value={playbackRate}
          onChange={(rate) => usePreferences.setState({ playbackRate: rate })}
          onClose={rateSheet.close}
        />
      )}
    </Row>
  );
}
