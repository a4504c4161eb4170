import * as z from 'zod';

const missingOr = (hint: string) => ({
  error: (issue: { input?: unknown }) => (issue.input === undefined ? `is missing; it ${hint}` : hint),
});

const S3_SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const schema = z.object({
  DATABASE_URL: z.string(missingOr('must start with postgres://')).regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...missingOr('must start with smtp:// or smtps://') }),
  MAIL_FROM: z.string(missingOr('must be an e-mail address')).includes('@'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, ...missingOr('must be the address that people open, without a path') })
    .regex(/^https?:\/\/[^/]+\/?$/)
    .transform((url) => new URL(url).origin),
  TOKEN_SECRET: z
    .string(missingOr('must be at least 32 random characters, such as from `openssl rand -base64 32`'))
    .min(32, { abort: true })
    .refine((secret) => new Set(secret).size >= 10, 'repeats too few characters to be random'),
  STORAGE_DIR: z.string().optional(),
  STORAGE_QUOTA_GB: z.coerce.number().positive().default(100),
  S3_ENDPOINT: z.url().optional(),
  S3_BUCKET: z.string().default(''),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.coerce.number({ error: 'must be the number of proxies in front' }).int().min(0).default(0),
});

export type Settings = z.output<typeof schema>;

/** Reads the environment, and names every setting that is missing or weak in one error. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  const problems = error?.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`) ?? [];

  if (S3_SETTINGS.some((name) => given[name])) {
    problems.push(...S3_SETTINGS.filter((name) => !given[name]).map((name) => `${name} is missing`));
  } else if (!given.STORAGE_DIR) {
    problems.push('STORAGE_DIR is missing; name a folder for stored files, or give the S3_* settings');
  }

  if (!data || problems.length > 0) throw new Error(problems.join('\n'));
  return data;
}

/** For entry points: tells the operator what to fix, without a stack trace. */
export function settingsOrExit() {
  try {
    return readSettings(process.env);
  } catch (error) {
    console.error(`Pabal cannot start until these settings are fixed:\n${(error as Error).message}`);
    return process.exit(1);
  }
}
