import { SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '@/lib/clock';
import { Text } from './text';

/** Says that dates are Seoul's, on a device in another time zone. */
export function TimeZoneNote(): ReactNode {
  const { t } = useTranslation();
  if (getDeviceTimeZone() === SERVICE_TIME_ZONE) return null;
  return <Text variant="caption">{t('common.timeZoneNote')}</Text>;
}
