import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Formatter, useFormatter } from '@/lib/format';
import { createSessionTimeFormatter, type SessionTimeFormatter } from '@/lib/format-session-time';

interface TrainingFormatter extends SessionTimeFormatter {
  formatCost(costKrw: number): string;
}

function createTrainingFormatter(formatter: Formatter, t: TFunction): TrainingFormatter {
  return {
    ...createSessionTimeFormatter(formatter),
    formatCost: (costKrw) => (costKrw === 0 ? t('training.free') : formatter.formatWon(costKrw)),
  };
}

export function useTrainingFormatter(): TrainingFormatter {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createTrainingFormatter(formatter, t), [formatter, t]);
}
