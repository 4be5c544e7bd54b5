import { lazy } from 'react';

// The screens that use the PDF reader or the video player. They are one chunk, because Metro would move code
// that two chunks share into the first download. The router gives every route a Suspense boundary.

export const FileScreen = lazy(async () => ({ default: (await import('./viewer-screens.lazy')).FileScreen }));
export const MaterialScreen = lazy(async () => ({
  default: (await import('./viewer-screens.lazy')).MaterialScreen,
}));
export const ReviewScreen = lazy(async () => ({
  default: (await import('./viewer-screens.lazy')).ReviewScreen,
}));
