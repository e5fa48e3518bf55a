export interface SignInRequest {
  id: string;
  email: string;
  /** When the request stops counting towards the throttle. */
  expiresAt: Date;
}

export interface SignInCode {
  email: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface Token {
  tokenHash: string;
  accountId: string;
  expiresAt: Date;
}

export interface Share {
  code: string;
  ownerId: string;
  workoutName: string;
  /** JSON text, which is served without being parsed. */
  payload: string;
  photoIds: string[];
  createdAt: Date;
  revoked: boolean;
}

export interface Photo {
  id: string;
  ownerId: string;
  jpegBytes: Buffer;
  createdAt: Date;
}

export interface SignInQueries {
  insertSignInRequest(request: SignInRequest): Promise<void>;
  /** Counts the requests that expire after `currentTime`. */
  countSignInRequests(email: string, currentTime: Date): Promise<number>;
  deleteSignInRequest(requestId: string): Promise<void>;
  /** Replaces the code that `signInCode.email` had. */
  saveSignInCode(signInCode: SignInCode): Promise<void>;
  findSignInCode(email: string): Promise<SignInCode | undefined>;
  deleteSignInCode(email: string): Promise<void>;
  /** Deletes expired requests and codes. */
  deleteExpiredSignIns(currentTime: Date): Promise<void>;
}

export interface AccountQueries {
  /** Returns the account's id. */
  findOrCreateAccount(email: string): Promise<string>;
  /** Also deletes the account's tokens, shares and photos. */
  deleteAccount(accountId: string): Promise<void>;
  insertToken(token: Token): Promise<void>;
  findToken(tokenHash: string): Promise<Token | undefined>;
  deleteToken(tokenHash: string): Promise<void>;
  deleteExpiredTokens(currentTime: Date): Promise<void>;
}

/** A share is active until it is revoked. */
export interface ShareQueries {
  /** Returns false if `share.code` is taken. */
  insertShare(share: Share): Promise<boolean>;
  updateShare(code: string, changes: Partial<Share>): Promise<void>;
  findActiveShare(
    code: string,
  ): Promise<Pick<Share, 'ownerId' | 'photoIds'> | undefined>;
  findActivePayload(code: string): Promise<string | undefined>;
  /** Newest first. */
  listActiveShares(
    ownerId: string,
  ): Promise<Pick<Share, 'code' | 'workoutName' | 'createdAt'>[]>;
  countActiveShares(ownerId: string): Promise<number>;
}

/** A photo is attached while an active share lists it in `photoIds`. */
export interface PhotoQueries {
  insertPhoto(photo: Photo): Promise<void>;
  findAttachedPhoto(photoId: string): Promise<Buffer | undefined>;
  listPhotoIds(ownerId: string, createdAfter: Date): Promise<string[]>;
  sumPhotoBytes(ownerId: string): Promise<number>;
  deleteUnattachedPhotos(
    filter: { photoIds: string[] } | { createdBefore: Date },
  ): Promise<void>;
}

export type Queries = SignInQueries &
  AccountQueries &
  ShareQueries &
  PhotoQueries;

/** Stores records. The rules are in services/. */
export interface Store extends Queries {
  /**
   * Runs the operations of one `lockKey` one at a time, across all instances.
   * `operation` must use only `queries`, and must not throw after a write that
   * has to persist.
   */
  runExclusive<Result>(
    lockKey: string,
    operation: (queries: Queries) => Promise<Result>,
  ): Promise<Result>;
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}
