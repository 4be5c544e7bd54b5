import type { AttemptSummary } from '@sonbit/contract/exams';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/pill';
import { useIsNarrow } from '@/theme/use-is-narrow';

export function ScorePill({
  result: { score, passed },
}: {
  result: Pick<AttemptSummary, 'score' | 'passed'>;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  if (score === null) return <Pill tone="warning" label={t('exams.inProgress')} />;
  return (
    <Pill
      tone={passed ? 'success' : 'danger'}
      label={[score, t(passed ? 'exams.passed' : 'exams.failed')].join(isNarrow ? '\n' : ' · ')}
    />
  );
}
