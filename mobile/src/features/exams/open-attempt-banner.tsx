import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { findCachedOpenAttempt } from './attempt-cache';

/** Leads back to an interrupted exam in one tap, because its clock keeps running. */
export function OpenAttemptBanner(): ReactNode {
  const { t } = useTranslation();
  const attempt = findCachedOpenAttempt(useQueryClient());
  if (!attempt) return null;
  return (
    <Banner
      icon={Timer}
      tone="warning"
      message={t('exams.unfinished', { title: attempt.title })}
      action={{ label: t('common.continue'), onPress: () => router.push(`/attempts/${attempt.id}`) }}
    />
  );
}
