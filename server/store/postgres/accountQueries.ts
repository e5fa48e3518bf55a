import { eq, lte } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { AccountQueries } from '../store';
import { accounts, tokens } from './schema';

export function createAccountQueries(database: NodePgDatabase): AccountQueries {
  return {
    async findOrCreateAccount(email) {
      // DO NOTHING would return no row for an existing account.
      const [account] = await database
        .insert(accounts)
        .values({ email })
        .onConflictDoUpdate({ target: accounts.email, set: { email } })
        .returning();
      return account.id;
    },
    async deleteAccount(accountId) {
      await database.delete(accounts).where(eq(accounts.id, accountId));
    },
    async insertToken(token) {
      await database.insert(tokens).values(token);
    },
    async findToken(tokenHash) {
      const [token] = await database
        .select()
        .from(tokens)
        .where(eq(tokens.tokenHash, tokenHash));
      return token;
    },
    async deleteToken(tokenHash) {
      await database.delete(tokens).where(eq(tokens.tokenHash, tokenHash));
    },
    async deleteExpiredTokens(currentTime) {
      await database.delete(tokens).where(lte(tokens.expiresAt, currentTime));
    },
  };
}
