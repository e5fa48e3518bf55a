import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { ShareQueries } from '../store';
import { shares } from './schema';

export const IS_SHARE_ACTIVE = not(shares.revoked);

export function createShareQueries(database: NodePgDatabase): ShareQueries {
  const payloadQuery = database
    .select({ payload: shares.payload })
    .from(shares)
    .where(and(eq(shares.code, sql.placeholder('code')), IS_SHARE_ACTIVE))
    .prepare('find_active_payload');

  return {
    async insertShare(share) {
      const { rowCount } = await database
        .insert(shares)
        .values(share)
        .onConflictDoNothing();
      return rowCount === 1;
    },
    async updateShare(code, changes) {
      await database.update(shares).set(changes).where(eq(shares.code, code));
    },
    async findActiveShare(code) {
      const [share] = await database
        .select({ ownerId: shares.ownerId, photoIds: shares.photoIds })
        .from(shares)
        .where(and(eq(shares.code, code), IS_SHARE_ACTIVE));
      return share;
    },
    async findActivePayload(code) {
      const rows = await payloadQuery.execute({ code });
      return rows.at(0)?.payload;
    },
    async listActiveShares(ownerId) {
      return database
        .select({
          code: shares.code,
          workoutName: shares.workoutName,
          createdAt: shares.createdAt,
        })
        .from(shares)
        .where(and(eq(shares.ownerId, ownerId), IS_SHARE_ACTIVE))
        .orderBy(desc(shares.createdAt));
    },
    async countActiveShares(ownerId) {
      return database.$count(
        shares,
        and(eq(shares.ownerId, ownerId), IS_SHARE_ACTIVE),
      );
    },
  };
}
