import { z } from 'zod';

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  JWT_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  MEDIA_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1).optional(),
  SMS_WEBHOOK_URL: z.url({ protocol: /^https?$/ }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.output<typeof environmentSchema>;

/** Validates `process.env` against the schema, and exits with the name of each invalid setting. */
function readEnvironment<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (!result.success) {
    for (const issue of result.error.issues) {
      console.error(`Setting ${issue.path.join('.')} is missing or invalid: ${issue.message}`);
    }
    process.exit(1);
  }
  return result.data;
}

export function readConfig(): Config {
  return readEnvironment(environmentSchema);
}

export function readDatabaseUrl(): string {
  return readEnvironment(z.object({ DATABASE_URL: databaseUrlSchema })).DATABASE_URL;
}

export function parseConfig(settings: z.input<typeof environmentSchema>): Config {
  return environmentSchema.parse(settings);
}
