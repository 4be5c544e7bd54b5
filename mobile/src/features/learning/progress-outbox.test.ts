import { progressKind } from './progress-outbox';

test('a version 1 entry keeps its completion, and counts the seconds before its position as played', () => {
  expect(progressKind.upgradePayload({ completed: true, positionSec: 180 }, 1)).toEqual({
    completed: true,
    positionSec: 180,
    playedRanges: [{ start: 0, end: 180 }],
  });
});

test('queued reports of one video keep the played ranges of both, and the later position', () => {
  const queued = { positionSec: 60, playedRanges: [{ start: 50, end: 60 }] };
  const next = { positionSec: 5, playedRanges: [{ start: 0, end: 5 }] };

  expect(progressKind.mergePayloads(queued, next)).toEqual({
    positionSec: 5,
    playedRanges: [...next.playedRanges, ...queued.playedRanges],
  });
});
