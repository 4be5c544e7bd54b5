import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { useCachedOpenAttempt } from './attempt-cache';

/** Links to an open attempt, whose deadline applies even while the exam screen is closed. */
export function OpenAttemptBanner(): ReactNode {
  const { t } = useTranslation();
  const attempt = useCachedOpenAttempt();
  if (!attempt) return null;
  return (
    <Banner
      icon={Timer}
      tone="warning"
      message={t('exams.unfinished', { title: attempt.title })}
      action={{ label: t('common.continue'), onPress: () => router.navigate(`/attempts/${attempt.id}`) }}
    />
  );
}
