import { and, eq, gt, lte } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { SignInQueries } from '../store';
import { signInCodes, signInRequests } from './schema';

export function createSignInQueries(database: NodePgDatabase): SignInQueries {
  return {
    async insertSignInRequest(request) {
      await database.insert(signInRequests).values(request);
    },
    async countSignInRequests(email, currentTime) {
      return database.$count(
        signInRequests,
        and(
          eq(signInRequests.email, email),
          gt(signInRequests.expiresAt, currentTime),
        ),
      );
    },
    async deleteSignInRequest(requestId) {
      await database
        .delete(signInRequests)
        .where(eq(signInRequests.id, requestId));
    },
    async saveSignInCode(signInCode) {
      await database
        .insert(signInCodes)
        .values(signInCode)
        .onConflictDoUpdate({ target: signInCodes.email, set: signInCode });
    },
    async findSignInCode(email) {
      const [signInCode] = await database
        .select()
        .from(signInCodes)
        .where(eq(signInCodes.email, email));
      return signInCode;
    },
    async deleteSignInCode(email) {
      await database.delete(signInCodes).where(eq(signInCodes.email, email));
    },
    async deleteExpiredSignIns(currentTime) {
      for (const table of [signInRequests, signInCodes]) {
        await database.delete(table).where(lte(table.expiresAt, currentTime));
      }
    },
  };
}
