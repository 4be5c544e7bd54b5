import type { Question } from '@sonbit/contract/questions';
import type { ReviewItem } from '@sonbit/contract/review';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCaption } from '@/components/icon-caption';
import { Divider } from '@/components/layout';
import { Markdown } from '@/components/markdown';
import { Text } from '@/components/text';
import { PdfPagePreview } from '@/features/files/pdf/pdf-page-preview';
import { VideoFramePreview } from '@/features/files/video/video-frame-preview';
import { QuestionExplanation } from '@/features/questions/question-explanation';
import { QuestionView } from '@/features/questions/question-view';
import { CardImage } from '@/features/study/card-image';

interface ItemContentProps {
  item: ReviewItem;
  isRevealed: boolean;
}

function QuestionContent({ question, isRevealed }: { question: Question; isRevealed: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <QuestionView question={question} revealedKey={isRevealed ? question.answerIndexes : undefined} />
      {isRevealed && <QuestionExplanation question={question} />}
      {!question.answerIndexes && <IconCaption icon={Lock} text={t('exams.answersHidden')} />}
    </>
  );
}

function NoteContent({ item: { prompt, answer }, isRevealed }: ItemContentProps): ReactNode {
  return (
    <>
      <Text variant={answer ? 'question' : 'reading'}>{prompt}</Text>
      {isRevealed && (
        <>
          <Divider />
          <Text variant="reading">{answer}</Text>
        </>
      )}
    </>
  );
}

function LessonCardContent({ item: { prompt, details, imageUrl }, isRevealed }: ItemContentProps): ReactNode {
  return (
    <>
      <Text variant="question">{prompt}</Text>
      {isRevealed && (
        <>
          <Divider />
          {imageUrl && <CardImage url={imageUrl} label={prompt} />}
          <Markdown variant="reading" text={details ?? ''} />
        </>
      )}
    </>
  );
}

/** A marked page of a document, or second of a video. */
function PositionContent({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const { prompt, file, subtitle, material } = item;
  const position = material?.position ?? 0;
  const title = <Text variant="question">{prompt}</Text>;
  if (file && material?.type === 'document')
    return (
      <>
        {title}
        <PdfPagePreview key={file.id} file={file} pageIndex={position} />
      </>
    );
  return (
    <>
      {title}
      {file && <VideoFramePreview key={file.id} fileId={file.id} timeSec={position} />}
      {subtitle ? <Text variant="reading">{t('review.quotedSubtitle', { subtitle })}</Text> : null}
      <Text color="muted">{t('review.materialHint')}</Text>
    </>
  );
}

export function ItemContent(props: ItemContentProps): ReactNode {
  const { item, isRevealed } = props;
  if (item.question)
    return <QuestionContent key={item.id} question={item.question} isRevealed={isRevealed} />;
  if (item.sourceType === 'note') return <NoteContent {...props} />;
  return item.details === null ? <PositionContent item={item} /> : <LessonCardContent {...props} />;
}
