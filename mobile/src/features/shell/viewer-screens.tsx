import { lazy, type ReactNode, useState } from 'react';

// The screens that use the PDF reader or the video player. They are one chunk, because Metro would move code
// that two chunks share into the first download. The router gives every route a Suspense boundary.

type ViewerScreens = typeof import('./viewer-screens.lazy');

let loadedScreens: ViewerScreens | undefined;

export async function loadViewerScreens(): Promise<ViewerScreens> {
  loadedScreens ??= await import('./viewer-screens.lazy');
  return loadedScreens;
}

const LAZY_SCREENS = {
  FileScreen: lazy(async () => ({ default: (await loadViewerScreens()).FileScreen })),
  MaterialScreen: lazy(async () => ({ default: (await loadViewerScreens()).MaterialScreen })),
  ReviewScreen: lazy(async () => ({ default: (await loadViewerScreens()).ReviewScreen })),
};

function ViewerScreen({ name }: { name: keyof ViewerScreens }): ReactNode {
  // `lazy` suspends on its first render even if the chunk has loaded, which delays the screen's requests.
  // The choice is state, because a change of component would remount the screen.
  const [Screen] = useState(() => (loadedScreens ?? LAZY_SCREENS)[name]);
  return <Screen />;
}

export const FileScreen = (): ReactNode => <ViewerScreen name="FileScreen" />;
export const MaterialScreen = (): ReactNode => <ViewerScreen name="MaterialScreen" />;
export const ReviewScreen = (): ReactNode => <ViewerScreen name="ReviewScreen" />;
