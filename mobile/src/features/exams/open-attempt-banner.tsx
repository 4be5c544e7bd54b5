import type { OpenAttemptSummary } from '@sonbit/contract/learning';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { getSecondsLeft } from './countdown';

// One long timeout would not do: a phone suspends it in the background, and the clock offset can change.
function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Links to an open attempt until its deadline, which applies even while the exam screen is closed. */
export function OpenAttemptBanner({ attempt }: { attempt: OpenAttemptSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, title, deadline } = attempt;
  const isTimeUp = useSyncExternalStore(
    subscribeToSeconds,
    () => deadline !== null && getSecondsLeft(deadline) === 0,
  );
  if (isTimeUp) return null;
  return (
    <Banner
      icon={Timer}
      tone="warning"
      message={t('exams.unfinished', { title })}
      action={{ label: t('common.continue'), onPress: () => router.navigate(`/attempts/${id}`) }}
    />
  );
}
