/** Asks a viewer to go to `position`. A new `sequence` repeats the request, even for the same position. */
export interface SeekRequest {
  position: number;
  sequence: number;
}

export const SEEK_TO_START: SeekRequest = { position: 0, sequence: 0 };

/** `resumeRequest` holds the position reached since the request with its `sequence`. A newer request wins. */
export function selectLatestRequest(
  seekRequest: SeekRequest,
  resumeRequest: SeekRequest | undefined,
): SeekRequest {
  return resumeRequest?.sequence === seekRequest.sequence ? resumeRequest : seekRequest;
}
