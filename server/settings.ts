import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const positiveIntegerSchema = z.coerce.number().int().positive();

const apiSettingsSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .optional(),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(300),
  CODE_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(30),
  SHARES_PER_ACCOUNT: positiveIntegerSchema.default(500),
  PHOTO_MEGABYTES_PER_ACCOUNT: z.coerce.number().positive().default(100),
});
/** The settings that have defaults. */
export type ApiSettings = z.infer<typeof apiSettingsSchema>;

const serverSettingsSchema = apiSettingsSchema.extend({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  SIGN_IN_SECRET: z
    .string()
    .min(
      MIN_SECRET_LENGTH,
      `must have ${MIN_SECRET_LENGTH} characters or more`,
    ),
});

type Environment = Record<string, string | undefined>;

/** Its message names the settings and never contains their values. */
export class SettingsError extends Error {}

/** An empty variable counts as unset. */
function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new SettingsError(
    ['Invalid settings (see .env.example):', ...problems].join('\n  '),
  );
}

export function readApiSettings(environment: Environment): ApiSettings {
  return parseEnvironment(apiSettingsSchema, environment);
}

export function readServerSettings(
  environment: Environment,
): z.infer<typeof serverSettingsSchema> {
  return parseEnvironment(serverSettingsSchema, environment);
}
