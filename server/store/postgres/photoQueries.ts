import { and, eq, exists, gt, inArray, lt, not, sql, sum } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { PhotoQueries } from '../store';
import { photos, shares } from './schema';
import { IS_SHARE_ACTIVE } from './shareQueries';

/** A share lists only its owner's photos, so the owner index finds it. */
const IS_PHOTO_ATTACHED = exists(
  new QueryBuilder()
    .select({ code: shares.code })
    .from(shares)
    .where(
      and(
        eq(shares.ownerId, photos.ownerId),
        IS_SHARE_ACTIVE,
        sql`${photos.id} = any(${shares.photoIds})`,
      ),
    ),
);

export function createPhotoQueries(database: NodePgDatabase): PhotoQueries {
  return {
    async insertPhoto(photo) {
      await database.insert(photos).values(photo);
    },
    async findAttachedPhoto(photoId) {
      const rows = await database
        .select({ jpegBytes: photos.jpegBytes })
        .from(photos)
        .where(and(eq(photos.id, photoId), IS_PHOTO_ATTACHED));
      return rows.at(0)?.jpegBytes;
    },
    async listPhotoIds(ownerId, createdAfter) {
      const rows = await database
        .select({ id: photos.id })
        .from(photos)
        .where(
          and(eq(photos.ownerId, ownerId), gt(photos.createdAt, createdAfter)),
        );
      return rows.map(row => row.id);
    },
    async sumPhotoBytes(ownerId) {
      const [{ byteCount }] = await database
        .select({ byteCount: sum(sql`octet_length(${photos.jpegBytes})`) })
        .from(photos)
        .where(eq(photos.ownerId, ownerId));
      return Number(byteCount ?? 0);
    },
    async deleteUnattachedPhotos(filter) {
      const matchesFilter =
        'photoIds' in filter
          ? inArray(photos.id, filter.photoIds)
          : lt(photos.createdAt, filter.createdBefore);
      await database
        .delete(photos)
        .where(and(matchesFilter, not(IS_PHOTO_ATTACHED)));
    },
  };
}
