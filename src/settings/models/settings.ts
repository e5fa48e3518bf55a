import { z } from 'zod';

export const settingsSchema = z.object({
  weightUnit: z.enum(['kg', 'lb']),
  distanceUnit: z.enum(['km', 'mi']),
  voice: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type UnitSettings = Pick<Settings, 'weightUnit' | 'distanceUnit'>;

export const STORED_SETTINGS = { key: 'settings', schema: settingsSchema };

/** Keyed by the measurement system of the device's locale. */
export const DEFAULT_SETTINGS = {
  metric: { weightUnit: 'kg', distanceUnit: 'km', voice: true },
  uk: { weightUnit: 'kg', distanceUnit: 'mi', voice: true },
  us: { weightUnit: 'lb', distanceUnit: 'mi', voice: true },
} satisfies Record<string, Settings>;
