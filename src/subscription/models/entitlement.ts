import { z } from 'zod';

export const PLAN_NAME = 'Repertoire Plus';
export const TRIAL_DURATION_DAYS = 7;

/** The store's last answer, for use while the store cannot be reached. */
export const STORED_ENTITLEMENT = {
  key: 'entitlement',
  schema: z.object({
    active: z.boolean(),
    trial: z.boolean(),
    expiresAt: z.number().nullable(),
    checkedAt: z.number(),
  }),
};
