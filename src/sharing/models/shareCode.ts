import { z } from 'zod';

/** Omits 0, O, 1, I and L, which are easily confused. */
export const SHARE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const SHARE_CODE_LENGTH = 6;

export const shareCodeSchema = z
  .string()
  .toUpperCase()
  .regex(new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`));
