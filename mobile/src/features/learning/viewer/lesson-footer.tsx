import Bookmark from 'lucide-react-native/icons/bookmark';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/button';
import { HealthDisclaimer } from '@/features/files/health-disclaimer';
import type { LessonActions } from './use-lesson-actions';

/** Memoized, because a viewer renders again for each card, page and second of video. */
export const LessonFooter = memo(function LessonFooter({
  isMarking,
  onAddNote,
  onMarkForReview,
}: LessonActions): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ButtonRow>
        <Button variant="secondary" icon={SquarePen} label={t('notes.add')} onPress={onAddNote} />
        <Button
          variant="secondary"
          icon={Bookmark}
          label={t('review.mark')}
          isBusy={isMarking}
          onPress={onMarkForReview}
        />
      </ButtonRow>
      <HealthDisclaimer />
    </>
  );
});
