import { useCallback, useState } from 'react';

/** Asks a viewer to go to `position`. A new `sequence` repeats the request, even for the same position. */
export interface SeekRequest {
  position: number;
  sequence: number;
}

export function useSeekRequest(initialPosition = 0): [SeekRequest, requestSeek: (position: number) => void] {
  const [seekRequest, setSeekRequest] = useState({ position: initialPosition, sequence: 0 });
  const requestSeek = useCallback(
    (position: number) => setSeekRequest(({ sequence }) => ({ position, sequence: sequence + 1 })),
    [],
  );
  return [seekRequest, requestSeek];
}

/** `resumeRequest` holds the position reached since the request with its `sequence`. A newer request wins. */
export function selectLatestRequest(
  seekRequest: SeekRequest,
  resumeRequest: SeekRequest | undefined,
): SeekRequest {
  return resumeRequest?.sequence === seekRequest.sequence ? resumeRequest : seekRequest;
}
