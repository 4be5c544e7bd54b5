import type { AttemptSummary } from '@sonbit/contract/exams';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/pill';
import { joinCaption } from '@/lib/format';

export function ScorePill({
  result: { score, passed },
}: {
  result: Pick<AttemptSummary, 'score' | 'passed'>;
}): ReactNode {
  const { t } = useTranslation();
  if (score === null) return <Pill tone="warning" label={t('exams.inProgress')} />;
  return (
    <Pill
      tone={passed ? 'success' : 'danger'}
      label={joinCaption(String(score), t(passed ? 'exams.passed' : 'exams.failed'))}
    />
  );
}
