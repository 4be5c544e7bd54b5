import { UPDATE_REQUIRED_STATUS } from '@sonbit/contract/app-version';

/** `proxy_error` is an error status whose body is not the API's, as from a proxy or a captive portal. */
type RequestErrorKind = 'rejected' | 'offline' | 'timeout' | 'network' | 'proxy_error' | 'invalid_response';

interface Rejection {
  status: number;
  code: string;
  /** Localized by the server. */
  reason: string;
}

const UNANSWERED_KINDS: RequestErrorKind[] = ['offline', 'timeout', 'network'];
const RETRYABLE_STATUSES = [401, 408, UPDATE_REQUIRED_STATUS, 429];

export class RequestError extends Error {
  readonly kind: RequestErrorKind;
  /** Present when the API itself answered with an error. */
  readonly rejection: Rejection | undefined;

  constructor(kind: RequestErrorKind, rejection?: Rejection) {
    super(
      rejection ? `Request rejected with ${rejection.status} ${rejection.code}` : `Request failed: ${kind}`,
    );
    this.kind = kind;
    this.rejection = rejection;
  }
}

export function getRejection(error: unknown): Rejection | undefined {
  return error instanceof RequestError ? error.rejection : undefined;
}

/** Whether no response arrived, so that further requests would fail too. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof RequestError && UNANSWERED_KINDS.includes(error.kind);
}

/** Whether the API gave no usable response, as behind a captive portal. */
export function isConnectionFailure(error: unknown): boolean {
  return error instanceof RequestError && error.kind !== 'rejected';
}

/** Whether the request was sent and got no usable response, so that the server may have handled it. */
export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof RequestError && error.kind !== 'rejected' && error.kind !== 'offline';
}

/** Whether sending the same request again would fail in the same way. */
export function isPermanentFailure(error: unknown): boolean {
  const status = getRejection(error)?.status;
  return status !== undefined && status < 500 && !RETRYABLE_STATUSES.includes(status);
}
