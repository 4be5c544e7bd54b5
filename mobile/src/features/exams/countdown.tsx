import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/pill';
import { getCurrentTime } from '@/lib/clock';
import { formatDuration } from '@/lib/format';

const TICK_INTERVAL_MS = 250;
const WARNING_SECONDS = 60;

/** How far the app's estimate of the server's clock can be off. */
export const CLOCK_TOLERANCE_SECONDS = 1;

export function getSecondsLeft(deadline: string): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - getCurrentTime().getTime()) / 1000));
}

interface CountdownProps {
  deadline: string;
  onTimeUpChange(isTimeUp: boolean): void;
}

/** Counts down on the server's clock. */
export function Countdown({ deadline, onTimeUpChange }: CountdownProps): ReactNode {
  const { t } = useTranslation();
  const [secondsLeft, setSecondsLeft] = useState(() => getSecondsLeft(deadline));
  const isTimeUp = secondsLeft === 0;
  const time = formatDuration(secondsLeft);

  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft(getSecondsLeft(deadline)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadline]);
  useEffect(() => onTimeUpChange(isTimeUp), [isTimeUp, onTimeUpChange]);

  return (
    <View accessible role="timer" aria-label={t('learning.timeLeft', { time })}>
      <Pill icon={Timer} tone={secondsLeft <= WARNING_SECONDS ? 'danger' : 'primary'} label={time} />
    </View>
  );
}
