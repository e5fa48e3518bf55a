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

function getFailureReason(
  status: number,
  bodyBytes: Uint8Array,
): FailureReason {
  switch (status) {
    case STATUS_BY_ERROR_CODE.unauthorized:
      return 'unauthorized';
    case STATUS_BY_ERROR_CODE.notFound:
      return 'notFound';
    default:
      return parseJsonBody(bodyBytes, errorResponseSchema).error;
  }
}

function throwOfflineError(cause: unknown): never {
  throw new ShareApiError('offline', { cause });
}

/** Returns the response body. The timeout also covers reading it. */
export async function sendApiRequest(
  fetchResponse: Fetch,
  { method, url, token, body }: ApiRequest,
): Promise<Uint8Array> {
  const response = await fetchResponse(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': body.contentType }),
    },
    body: body?.content,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(throwOfflineError);
  const bodyBytes = new Uint8Array(
    await response.arrayBuffer().catch(throwOfflineError),
  );
  if (!response.ok) {
    throw new ShareApiError(getFailureReason(response.status, bodyBytes));
  }
  return bodyBytes;
}
