import { randomUUID } from 'node:crypto';
import { Mutex } from 'async-mutex';
import type {
  Photo,
  Queries,
  Share,
  SignInCode,
  SignInRequest,
  Store,
  Token,
} from '../../server/store/store';
import { sumBy } from '../../src/utils/collections';

function deleteRecords<Value>(
  records: Map<string, Value>,
  isDeleted: (record: Value) => boolean,
): void {
  for (const [key, record] of records) {
    if (isDeleted(record)) {
      records.delete(key);
    }
  }
}

function createMemoryQueries(): Queries {
  const signInRequests = new Map<string, SignInRequest>();
  const signInCodes = new Map<string, SignInCode>();
  const accountIdsByEmail = new Map<string, string>();
  const tokens = new Map<string, Token>();
  const shares = new Map<string, Share>();
  const photos = new Map<string, Photo>();

  function filterActiveShares(isMatch: (share: Share) => boolean): Share[] {
    return [...shares.values()].filter(
      share => !share.revoked && isMatch(share),
    );
  }

  function isAttached(photoId: string): boolean {
    return (
      filterActiveShares(share => share.photoIds.includes(photoId)).length > 0
    );
  }

  function listPhotos(ownerId: string): Photo[] {
    return [...photos.values()].filter(photo => photo.ownerId === ownerId);
  }

  return {
    async insertSignInRequest(request) {
      signInRequests.set(request.id, request);
    },
    countSignInRequests: async (email, currentTime) =>
      [...signInRequests.values()].filter(
        request => request.email === email && request.expiresAt > currentTime,
      ).length,
    async deleteSignInRequest(requestId) {
      signInRequests.delete(requestId);
    },
    async saveSignInCode(signInCode) {
      signInCodes.set(signInCode.email, signInCode);
    },
    findSignInCode: async email => signInCodes.get(email),
    async deleteSignInCode(email) {
      signInCodes.delete(email);
    },
    async deleteExpiredSignIns(currentTime) {
      deleteRecords(
        signInRequests,
        ({ expiresAt }) => expiresAt <= currentTime,
      );
      deleteRecords(signInCodes, ({ expiresAt }) => expiresAt <= currentTime);
    },

    async findOrCreateAccount(email) {
      const accountId = accountIdsByEmail.get(email) ?? randomUUID();
      accountIdsByEmail.set(email, accountId);
      return accountId;
    },
    async deleteAccount(accountId) {
      deleteRecords(accountIdsByEmail, id => id === accountId);
      deleteRecords(tokens, token => token.accountId === accountId);
      deleteRecords(shares, share => share.ownerId === accountId);
      deleteRecords(photos, photo => photo.ownerId === accountId);
    },
    async insertToken(token) {
      tokens.set(token.tokenHash, token);
    },
    findToken: async tokenHash => tokens.get(tokenHash),
    async deleteToken(tokenHash) {
      tokens.delete(tokenHash);
    },
    async deleteExpiredTokens(currentTime) {
      deleteRecords(tokens, ({ expiresAt }) => expiresAt <= currentTime);
    },

    async insertShare(share) {
      if (shares.has(share.code)) {
        return false;
      }
      shares.set(share.code, share);
      return true;
    },
    async updateShare(code, changes) {
      const share = shares.get(code);
      if (share) {
        shares.set(code, { ...share, ...changes });
      }
    },
    findActiveShare: async code =>
      filterActiveShares(share => share.code === code).at(0),
    findActivePayload: async code =>
      filterActiveShares(share => share.code === code).at(0)?.payload,
    listActiveShares: async ownerId =>
      filterActiveShares(share => share.ownerId === ownerId).reverse(),
    countActiveShares: async ownerId =>
      filterActiveShares(share => share.ownerId === ownerId).length,

    async insertPhoto(photo) {
      photos.set(photo.id, photo);
    },
    findAttachedPhoto: async photoId =>
      isAttached(photoId) ? photos.get(photoId)?.jpegBytes : undefined,
    listPhotoIds: async (ownerId, createdAfter) =>
      listPhotos(ownerId)
        .filter(photo => photo.createdAt > createdAfter)
        .map(photo => photo.id),
    sumPhotoBytes: async ownerId =>
      sumBy(listPhotos(ownerId), photo => photo.jpegBytes.length),
    async deleteUnattachedPhotos(filter) {
      const matchesFilter = (photo: Photo): boolean =>
        'photoIds' in filter
          ? filter.photoIds.includes(photo.id)
          : photo.createdAt < filter.createdBefore;
      deleteRecords(
        photos,
        photo => matchesFilter(photo) && !isAttached(photo.id),
      );
    },
  };
}

/** Replaces PostgreSQL in development. Its records end with the process. */
export function createMemoryStore(): Store {
  const queries = createMemoryQueries();
  const mutex = new Mutex();
  return {
    ...queries,
    runExclusive: (_lockKey, operation) =>
      mutex.runExclusive(() => operation(queries)),
    async checkConnection() {},
    async close() {},
  };
}
