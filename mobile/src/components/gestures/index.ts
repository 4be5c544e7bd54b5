import { lazy } from 'react';

// One chunk for both: Metro would move code that two chunks share, here Reanimated, into the first download.

export const SwipePager = lazy(async () => ({ default: (await import('./gestures.lazy')).SwipePager }));
export const ZoomableImage = lazy(async () => ({ default: (await import('./gestures.lazy')).ZoomableImage }));
