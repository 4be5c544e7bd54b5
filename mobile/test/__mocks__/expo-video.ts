import { useState } from 'react';

// jest-expo's mock lacks the native VideoPlayer class, so the real library throws at import.

function createLoadingPlayer() {
  return {
    status: 'loading',
    playing: false,
    currentTime: 0,
    duration: 0,
    playbackRate: 1,
    addListener: () => ({ remove: jest.fn() }),
    replaceAsync: jest.fn(async () => undefined),
    play: jest.fn(),
    pause: jest.fn(),
  };
}

export function useVideoPlayer() {
  return useState(createLoadingPlayer)[0];
}

export const VideoView = 'VideoView';
