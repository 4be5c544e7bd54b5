import type { Material } from '@sonbit/contract/learning';
import { getPositionField, getResumePosition, isCompletingPosition } from '@sonbit/contract/learning-rules';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { SeekRequest } from '@/features/files/seek-request';
import { useIsAppActive } from '@/lib/connectivity';
import { useSession } from '@/lib/session/session-provider';
import { recordProgress } from '../progress-outbox';

const VIDEO_SAVE_INTERVAL_SECONDS = 5;

export interface LessonPosition {
  position: number;
  seekRequest: SeekRequest;
  /** Asks the viewer to go to `position`. */
  seekTo(position: number): void;
  /** Called by the viewer with the position that it shows. */
  reportPosition(position: number): void;
  markComplete(): void;
}

/** Returns the position that a note or a review item points to in the material's current content. */
export function resolveAnchor(
  material: Material,
  { position, cardId }: { position?: number | null; cardId?: string | null },
): number | undefined {
  const cardIndex = material.type === 'card' ? material.body.cards.findIndex(({ id }) => id === cardId) : -1;
  if (cardIndex >= 0) return cardIndex;
  if (typeof position !== 'number') return undefined;
  return material.length > 0 ? Math.min(position, material.length - 1) : position;
}

function useLinkedPosition(material: Material): number | undefined {
  const { position, cardId } = useLocalSearchParams<{ position?: string; cardId?: string }>();
  return resolveAnchor(material, {
    cardId,
    position: position && /^\d+$/.test(position) ? Number(position) : null,
  });
}

/** Resumes a material where it was left, and records the position and completion as the learner moves. */
export function useLessonPosition(material: Material): LessonPosition {
  const session = useSession();
  const isAppActive = useIsAppActive();
  const linkedPosition = useLinkedPosition(material);
  const resumePosition = getResumePosition(material);
  const [seekRequest, setSeekRequest] = useState({ position: linkedPosition ?? resumePosition, sequence: 0 });
  const [position, setPosition] = useState(seekRequest.position);
  const savedPosition = useRef(position);
  const shouldApplyServerPosition = useRef(linkedPosition === undefined);

  function isNewCompletion(newPosition: number): boolean {
    return !material.progress?.completed && isCompletingPosition(material, newPosition);
  }

  function savePosition(newPosition: number): void {
    savedPosition.current = newPosition;
    recordProgress(session, material, {
      [getPositionField(material.type)]: newPosition,
      ...(isNewCompletion(newPosition) && { completed: true }),
    });
  }

  function reportPosition(newPosition: number): void {
    if (newPosition !== position) shouldApplyServerPosition.current = false;
    setPosition(newPosition);
    const saveInterval = material.type === 'video' ? VIDEO_SAVE_INTERVAL_SECONDS : 1;
    if (Math.abs(newPosition - savedPosition.current) >= saveInterval || isNewCompletion(newPosition))
      savePosition(newPosition);
  }

  function requestSeek(newPosition: number): void {
    setPosition(newPosition);
    setSeekRequest(({ sequence }) => ({ position: newPosition, sequence: sequence + 1 }));
  }

  // A cached material opens at once; its refresh may then bring a later position from another device.
  const applyServerPosition = useEffectEvent((serverPosition: number) => {
    if (!shouldApplyServerPosition.current || serverPosition === position) return;
    savedPosition.current = serverPosition;
    requestSeek(serverPosition);
  });
  useEffect(() => applyServerPosition(resumePosition), [resumePosition]);

  // Sends no position, which could overwrite a later one that this device has not seen.
  const recordOpening = useEffectEvent(() => {
    if (material.type === 'card' && isNewCompletion(position))
      recordProgress(session, material, { completed: true });
    else if (material.type !== 'video' && !material.progress) recordProgress(session, material, {});
  });
  useEffect(() => recordOpening(), []);

  const saveLastPosition = useEffectEvent(() => {
    if (position !== savedPosition.current) savePosition(position);
  });
  useEffect(() => (isAppActive ? () => saveLastPosition() : undefined), [isAppActive]);

  return {
    position,
    seekRequest,
    reportPosition,
    seekTo(newPosition) {
      reportPosition(newPosition);
      requestSeek(newPosition);
    },
    markComplete() {
      if (!material.progress?.completed) recordProgress(session, material, { completed: true });
    },
  };
}
