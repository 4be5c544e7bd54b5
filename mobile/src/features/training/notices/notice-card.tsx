import type { Booking, ProgramNotice } from '@sonbit/contract/training';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ListCard } from '@/components/list-card';
import { Markdown } from '@/components/markdown';
import { Pill } from '@/components/pill';
import { ScrollToViewContext } from '@/components/scroll-body';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { joinCaption, useFormatter } from '@/lib/format';
import { useSession } from '@/lib/session/session-provider';
import { SPACING } from '@/theme/tokens';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { AttachmentRow } from './attachment-row';
import { recordNoticeRead } from './notice-read-outbox';

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  stackedPill: { marginTop: SPACING.xs },
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

interface NoticeCardProps {
  booking: Booking;
  notice: ProgramNotice;
  /** A linked card is scrolled to, and expanded until the user collapses it. */
  isLinked: boolean;
}

function UnreadPill({ isUpdated }: { isUpdated: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isUpdated) return <Pill tone="warning" label={t('training.notices.updated')} />;
  return <Pill tone="primary" label={t('training.notices.new')} />;
}

/** Expanding the card marks its notice read. */
export function NoticeCard({ booking, notice, isLinked }: NoticeCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const session = useSession();
  const isNarrow = useIsNarrow();
  const [expandedByUser, setExpandedByUser] = useState<boolean>();
  const isExpanded = expandedByUser ?? isLinked;
  const { id, revision, read, body, publishedAt, updatedAt, attachments } = notice;
  const cardRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);

  function handleLayout(): void {
    if (isLinked && expandedByUser === undefined) scrollToView?.(cardRef.current);
  }

  useEffect(() => {
    if (isExpanded && !read) recordNoticeRead(session, id, revision);
  }, [isExpanded, read, session, id, revision]);

  const caption = joinCaption(
    updatedAt
      ? t('training.notices.updatedOn', { day: formatRelativeDay(updatedAt) })
      : formatRelativeDay(publishedAt),
    formatTime(updatedAt ?? publishedAt),
    attachments.length > 0 && t('training.notices.fileCount', { count: attachments.length }),
  );
  const unreadPill = !read && <UnreadPill isUpdated={updatedAt !== null} />;
  return (
    <View ref={cardRef} onLayout={handleLayout}>
      <ListCard>
        <View>
          <Touchable
            feedback="highlight"
            aria-expanded={isExpanded}
            onPress={() => setExpandedByUser(!isExpanded)}
          >
            <Row gap="sm" style={styles.heading}>
              <Column gap="none" isFlexible>
                <Text variant="strong">{notice.title}</Text>
                <Text variant="caption">{caption}</Text>
                {isNarrow && unreadPill && <Row style={styles.stackedPill}>{unreadPill}</Row>}
              </Column>
              {!isNarrow && unreadPill}
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
            </Row>
          </Touchable>
          {isExpanded && body ? (
            <View style={styles.body}>
              <Markdown text={body} />
            </View>
          ) : null}
        </View>
        {isExpanded &&
          attachments.map((file) => <AttachmentRow key={file.id} booking={booking} file={file} />)}
      </ListCard>
    </View>
  );
}
