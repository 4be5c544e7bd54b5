// jest-expo's mock lacks the native VideoPlayer class, so the real library throws at import.

export const useVideoPlayer = jest.fn();
export const VideoView = 'VideoView';
