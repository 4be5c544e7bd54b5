import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The time in the video, in seconds. It changes four times a second, so it is not the state of a screen. */
export const PlaybackTimeContext = createContext<StoreApi<number>>(createStore(() => 0));

/** Renders the caller again only when the value that `select` derives from the time changes. */
export function usePlaybackTime<Value>(select: (timeSec: number) => Value): Value {
  return useStore(use(PlaybackTimeContext), select);
}
