import { idSchema } from '@sonbit/contract/common';
import type { Material } from '@sonbit/contract/learning';
import { getPositionField, getResumePosition, isCompletingPosition } from '@sonbit/contract/learning-rules';
import type { PlayedRange } from '@sonbit/contract/video';
import { isVideoCompleted, mergeRanges } from '@sonbit/contract/video-rules';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type SeekRequest, useSeekRequest } from '@/features/files/seek-request';
import { useIsAppActive } from '@/lib/connectivity';
import { useSession } from '@/lib/session/session-provider';
import { recordProgress } from '../progress-outbox';
import { useLinkedAnchor } from './use-linked-anchor';

const VIDEO_SAVE_INTERVAL_SECONDS = 5;
// Outlasts a card's slide animation, and makes one report of a scroll across many pages.
const PAGE_SAVE_DELAY_MS = 300;

/** How a viewer reached a position. */
interface Movement {
  /** A jump to the last card or page completes nothing. */
  jumped?: boolean;
  playedRange?: PlayedRange;
}

export interface LessonPosition {
  position: number;
  /** The played seconds of a video, from this sitting and earlier ones. */
  playedRanges: PlayedRange[];
  seekRequest: SeekRequest;
  /** Asks the viewer to jump to `position`, which in a video may be a fraction of a second. */
  seekTo(position: number): void;
  /** Called by the viewer with the position that it shows. */
  reportPosition(position: number, movement?: Movement): void;
  markComplete(): void;
}

function findCardPosition({ body: { cards, page } }: Material<'card'>, cardId: string): number | undefined {
  const index = cards.findIndex(({ id }) => id === cardId);
  if (index >= 0) return (page?.offset ?? 0) + index;
  return page?.anchors.find((anchor) => anchor.cardId === cardId)?.position;
}

/** Returns the position that a note or a review item points to in the material's current content. */
export function resolveAnchor(
  material: Material,
  { position, cardId }: { position?: number | null; cardId?: string | null },
): number | undefined {
  const cardPosition = material.type === 'card' && cardId ? findCardPosition(material, cardId) : undefined;
  if (cardPosition !== undefined) return cardPosition;
  if (typeof position !== 'number') return undefined;
  return material.length > 0 ? Math.min(position, material.length - 1) : position;
}

/**
 * Resumes a material where it was left, and records the position and completion as the learner moves.
 * The material counts as started once `isShown`.
 */
export function useLessonPosition(material: Material, { isShown = true } = {}): LessonPosition {
  const session = useSession();
  // The server would reject every report that carried a link's malformed id.
  const courseId = idSchema.safeParse(useLocalSearchParams().courseId).data;
  const isAppActive = useIsAppActive();
  const startPosition = resolveAnchor(material, useLinkedAnchor()) ?? getResumePosition(material);
  const [seekRequest, requestSeek] = useSeekRequest(startPosition);
  const [position, setPosition] = useState(seekRequest.position);
  const [sittingRanges, setSittingRanges] = useState<PlayedRange[]>([]);
  const savedPosition = useRef(position);
  const hasJumped = useRef(false);
  const unsavedRanges = useRef<PlayedRange[]>([]);
  const shouldApplyServerPosition = useRef(true);
  const isVideo = material.type === 'video';
  const playedRanges = [...(material.progress?.playedRanges ?? []), ...sittingRanges];

  function savePosition(newPosition: number, change?: { completed: true }): void {
    const details = isVideo ? { playedRanges: mergeRanges(unsavedRanges.current) } : {};
    recordProgress(session, material, {
      [getPositionField(material.type)]: newPosition,
      courseId,
      jumped: hasJumped.current,
      ...details,
      ...change,
    });
    savedPosition.current = newPosition;
    unsavedRanges.current = [];
  }

  function isCompleting(newPosition: number, { jumped, playedRange }: Movement): boolean {
    if (material.progress?.completed) return false;
    if (playedRange) return isVideoCompleted([...playedRanges, playedRange], material.length);
    return !jumped && isCompletingPosition(material, newPosition);
  }

  function reportPosition(newPosition: number, movement: Movement = {}): void {
    const { jumped = false, playedRange } = movement;
    if (newPosition !== position) shouldApplyServerPosition.current = false;
    setPosition(newPosition);
    hasJumped.current = jumped;
    if (playedRange) {
      unsavedRanges.current.push(playedRange);
      setSittingRanges((ranges) => mergeRanges([...ranges, playedRange]));
    }
    const unsavedDistance = Math.abs(newPosition - savedPosition.current);
    if (isCompleting(newPosition, movement)) savePosition(newPosition, { completed: true });
    else if (isVideo && unsavedDistance >= VIDEO_SAVE_INTERVAL_SECONDS) savePosition(newPosition);
  }

  // A cached material opens at once; its refresh may bring another device's position, or a linked card's new one.
  const applyServerPosition = useEffectEvent((serverPosition: number) => {
    if (!shouldApplyServerPosition.current || serverPosition === position) return;
    savedPosition.current = serverPosition;
    setPosition(serverPosition);
    requestSeek(serverPosition);
  });
  useEffect(() => applyServerPosition(startPosition), [startPosition]);

  // Sends no position, which could overwrite a later one that this device has not seen.
  const recordOpening = useEffectEvent(() => {
    if (material.type === 'card' && isCompleting(0, {}))
      recordProgress(session, material, { courseId, completed: true });
    else if (!isVideo && !material.progress) recordProgress(session, material, { courseId });
  });
  // After a renewal, the refresh of a cached lesson can show it as unfinished again.
  const isCompleted = material.progress?.completed === true;
  useEffect(() => {
    if (isShown && !isCompleted) recordOpening();
  }, [isShown, isCompleted]);

  const saveLastPosition = useEffectEvent(() => {
    if (position !== savedPosition.current || unsavedRanges.current.length > 0) savePosition(position);
  });
  useEffect(() => (isAppActive ? () => saveLastPosition() : undefined), [isAppActive]);
  useEffect(() => {
    if (isVideo || position === savedPosition.current) return;
    const timer = setTimeout(saveLastPosition, PAGE_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVideo, position]);

  return {
    position,
    playedRanges,
    seekRequest,
    reportPosition,
    seekTo(newPosition) {
      reportPosition(Math.floor(newPosition), { jumped: true });
      requestSeek(newPosition);
    },
    markComplete() {
      // Completion moves the resume position to the start, which the open viewer must not follow.
      shouldApplyServerPosition.current = false;
      if (!material.progress?.completed) recordProgress(session, material, { courseId, completed: true });
    },
  };
}
