import { z } from 'zod';
import {
  healthResponseSchema,
  listSharesResponseSchema,
  publishResponseSchema,
  uploadPhotoResponseSchema,
  verifyCodeResponseSchema,
  type PublishedShare,
} from '../sharing/models/apiContract';
import { ShareApiError } from '../sharing/models/ShareApiError';
import type { SharePayload } from '../sharing/models/sharePayload';
import {
  parseJsonBody,
  sendApiRequest,
  type ApiRequest,
  type Fetch,
} from './apiRequest';

/** The client of the sharing API. Every call rejects with a ShareApiError. */
export interface ShareApi {
  checkHealth(): Promise<void>;
  requestSignInCode(email: string): Promise<void>;
  /** Returns the bearer token. */
  verifySignInCode(email: string, code: string): Promise<string>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  /** Returns the share code. */
  publishShare(token: string, payload: SharePayload): Promise<string>;
  listShares(token: string): Promise<PublishedShare[]>;
  /** The payload can be of any version. */
  fetchPayload(code: string): Promise<unknown>;
  revokeShare(token: string, code: string): Promise<void>;
  /** Returns the `photoUrl` for a payload. */
  uploadPhoto(
    token: string,
    jpegBytes: Uint8Array<ArrayBuffer>,
  ): Promise<string>;
  downloadPhoto(photoUrl: string): Promise<Uint8Array>;
  resolveUrl(path: string): string;
}

function toJsonBody(value: unknown): ApiRequest['body'] {
  return { contentType: 'application/json', content: JSON.stringify(value) };
}

/** Without `apiUrl`, every call fails with the reason `unconfigured`. */
export function createShareApi(
  apiUrl: string | undefined,
  fetchResponse: Fetch = fetch,
): ShareApi {
  function resolveUrl(path: string): string {
    if (!apiUrl) {
      throw new ShareApiError('unconfigured');
    }
    return apiUrl.replace(/\/$/, '') + path;
  }

  async function callApi(
    method: ApiRequest['method'],
    path: string,
    options?: Pick<ApiRequest, 'token' | 'body'>,
  ): Promise<Uint8Array> {
    const url = resolveUrl(path);
    return sendApiRequest(fetchResponse, { method, url, ...options });
  }

  return {
    async checkHealth() {
      parseJsonBody(await callApi('GET', '/health'), healthResponseSchema);
    },
    async requestSignInCode(email) {
      await callApi('POST', '/auth/request', { body: toJsonBody({ email }) });
    },
    async verifySignInCode(email, code) {
      const body = toJsonBody({ email, code });
      const response = await callApi('POST', '/auth/verify', { body });
      return parseJsonBody(response, verifyCodeResponseSchema).token;
    },
    async signOut(token) {
      await callApi('POST', '/auth/logout', { token });
    },
    async deleteAccount(token) {
      await callApi('DELETE', '/account', { token });
    },
    async publishShare(token, payload) {
      const body = toJsonBody({ payload });
      const response = await callApi('POST', '/shares', { token, body });
      return parseJsonBody(response, publishResponseSchema).code;
    },
    async listShares(token) {
      const response = await callApi('GET', '/shares', { token });
      return parseJsonBody(response, listSharesResponseSchema).shares;
    },
    async fetchPayload(code) {
      return parseJsonBody(
        await callApi('GET', `/shares/${code}`),
        z.unknown(),
      );
    },
    async revokeShare(token, code) {
      await callApi('DELETE', `/shares/${code}`, { token });
    },
    async uploadPhoto(token, jpegBytes) {
      const body = { contentType: 'image/jpeg', content: jpegBytes };
      const response = await callApi('POST', '/media', { token, body });
      return parseJsonBody(response, uploadPhotoResponseSchema).url;
    },
    downloadPhoto: photoUrl => callApi('GET', photoUrl),
    resolveUrl,
  };
}
