/** Each driver intercepts the requests to this origin. */
export const FILE_SERVER_ORIGIN = 'https://files.test';
export const AUTHORIZATION = 'Bearer token';

interface FileResponse {
  status: number;
  body: string;
  /** The connection drops before the response ends. */
  isInterrupted: boolean;
}

export function buildFileUrl({ body, isInterrupted }: Omit<FileResponse, 'status'>): string {
  return `${FILE_SERVER_ORIGIN}/files/${isInterrupted ? 'interrupted' : 'complete'}/${encodeURIComponent(body)}`;
}

export function buildFileResponse(url: string, authorization: string | undefined): FileResponse {
  const [transfer, encodedBody] = url.split('/').slice(-2);
  return {
    status: authorization === AUTHORIZATION ? 200 : 401,
    body: decodeURIComponent(encodedBody),
    isInterrupted: transfer === 'interrupted',
  };
}
