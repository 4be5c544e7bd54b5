import * as z from 'zod';

/** A socket URL may have credentials but no host, which `URL` alone would reject. */
function isDatabaseUrl(url: string): boolean {
  return /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@socket/'));
}

const settingsSchema = z.object({
  DATABASE_URL: z.string().refine(isDatabaseUrl, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  MEDIA_DIR: z.string(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.1.0')
    .optional(),
  TRUST_PROXY: z
    .string()
    .default('')
    .transform((addresses) => addresses.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')),
    ),
});
export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  // An empty variable counts as unset. Otherwise `PORT=` would be coerced to 0, which is a random port.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] ? `${name} is invalid: ${issue.message}` : `${name} is not set`;
  });
  throw new SettingsError(lines.join('\n'));
}
