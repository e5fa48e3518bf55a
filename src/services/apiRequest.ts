import type { ZodType } from 'zod';
import {
  errorResponseSchema,
  STATUS_BY_ERROR_CODE,
} from '../sharing/models/apiContract';
import {
  ShareApiError,
  type FailureReason,
} from '../sharing/models/ShareApiError';

const REQUEST_TIMEOUT_MS = 10_000;

export type Fetch = (url: string, options: RequestInit) => Promise<Response>;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  token?: string;
  body?: { contentType: string; content: string | Uint8Array<ArrayBuffer> };
}

/** Throws for any other body, such as the error page of a proxy. */
export function parseJsonBody<Body>(
  bodyBytes: Uint8Array,
  schema: ZodType<Body>,
): Body {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bodyBytes)));
  } catch (cause) {
    throw new ShareApiError('internalError', { cause });
  }
}

/** A proxy's 404 is not `notFound`, which the app takes as proof of revocation. */
function getFailureReason(
  status: number,
  bodyBytes: Uint8Array,
): FailureReason {
  return status === STATUS_BY_ERROR_CODE.unauthorized
    ? 'unauthorized'
    : parseJsonBody(bodyBytes, errorResponseSchema).error;
}

/**
 * On Android, Expo's `arrayBuffer` resolves with the bytes received so far when
 * the request is aborted or the connection drops.
 */
async function readCompleteBody(
  response: Response,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const bodyBytes = new Uint8Array(await response.arrayBuffer());
  // With an encoding, Content-Length counts the compressed bytes.
  const isTruncated =
    !response.headers.has('content-encoding') &&
    bodyBytes.length < Number(response.headers.get('content-length'));
  if (isTruncated || signal.aborted) {
    throw new Error(`The body was interrupted after ${bodyBytes.length} bytes`);
  }
  return bodyBytes;
}

function throwOfflineError(cause: unknown): never {
  throw new ShareApiError('offline', { cause });
}

/** Returns the response body. The timeout also covers reading it. */
export async function sendApiRequest(
  fetchResponse: Fetch,
  { method, url, token, body }: ApiRequest,
): Promise<Uint8Array> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetchResponse(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': body.contentType }),
    },
    body: body?.content,
    redirect: 'error',
    signal,
  }).catch(throwOfflineError);
  const bodyBytes = await readCompleteBody(response, signal).catch(
    throwOfflineError,
  );
  if (!response.ok) {
    throw new ShareApiError(getFailureReason(response.status, bodyBytes));
  }
  return bodyBytes;
}
