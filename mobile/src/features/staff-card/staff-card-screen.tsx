import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useFormatter } from '@/lib/format';
import { usePreferences } from '@/lib/preferences';
import { CardFace } from './card-face';
import { useBrightnessBoost } from './use-brightness-boost';
import { useStaffCard } from './use-staff-card';

function LastUpdatedCaption({ deviceTimeMs }: { deviceTimeMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const clockOffsetMs = usePreferences((state) => state.clockOffsetMs);
  const updatedAt = new Date(deviceTimeMs + clockOffsetMs).toISOString();
  return (
    <Text variant="caption" isCentered>
      {t('staffCard.lastUpdated', { day: formatRelativeDay(updatedAt), time: formatTime(updatedAt) })}
    </Text>
  );
}

export function StaffCardScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, photoUri } = useStaffCard();
  const [isBoostOn, setIsBoostOn] = useState(true);
  const hasCard = getVisibleData(query) !== undefined;
  useBrightnessBoost(isBoostOn && hasCard);

  const boostButton = hasCard && (
    <IconButton
      icon={isBoostOn ? Sun : SunDim}
      color={isBoostOn ? 'primary' : 'ink'}
      label={t(isBoostOn ? 'staffCard.restoreBrightness' : 'staffCard.boostBrightness')}
      onPress={() => setIsBoostOn(!isBoostOn)}
    />
  );
  return (
    <Screen
      header={<DetailHeader title={t('staffCard.title')} parentHref="/work" trailing={boostButton} isModal />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={['page']}>
        {(card) => (
          <>
            <CardFace card={card} photoUri={photoUri} />
            <LastUpdatedCaption deviceTimeMs={query.dataUpdatedAt} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
