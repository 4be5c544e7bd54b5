import type { SolvedQuestion } from '@sonbit/contract/questions';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { IconCaption } from '@/components/icon-caption';
import { Row } from '@/components/layout';
import { ScrollToViewContext } from '@/components/scroll-body';
import { QuestionExplanation } from '@/features/questions/question-explanation';
import { useMarkForReview } from '@/features/study/review-marks';
import { SIZE } from '@/theme/tokens';

function AddToReviewButton({ questionId }: { questionId: string }): ReactNode {
  const { t } = useTranslation();
  const markForReview = useMarkForReview();
  if (markForReview.isSuccess)
    return (
      <Row style={{ minHeight: SIZE.touchTarget }}>
        <IconCaption icon={Check} color="success" text={t('practice.inReview')} />
      </Row>
    );
  return (
    <TextButton
      icon={Bookmark}
      label={t('practice.addToReview')}
      isBusy={markForReview.isPending}
      onPress={() => markForReview.mutate({ body: { sourceType: 'question', sourceId: questionId } })}
    />
  );
}

/** Scrolls into view when it appears, because a picture and four options already fill a phone's screen. */
export function ExplanationCard({ question }: { question: SolvedQuestion }): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  return (
    <View ref={viewRef} onLayout={() => scrollToView?.(viewRef.current)}>
      <Card>
        <QuestionExplanation question={question} action={<AddToReviewButton questionId={question.id} />} />
      </Card>
    </View>
  );
}
