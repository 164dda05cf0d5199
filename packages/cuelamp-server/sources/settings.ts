import { z } from 'zod';
import { StartupError } from './startupError';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function isLoopbackUrl(url: string): boolean {
    return LOOPBACK_HOSTNAME.test(new URL(url).hostname);
}

const requiredTextSchema = z.string('is required');
const serviceUrlSchema = z
    .url({ protocol: /^https?$/, abort: true, error: 'must be an address like https://studio.example.com' })
    .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'must use https, unless it is a loopback address');
const originSchema = serviceUrlSchema.transform((url) => new URL(url).origin);
const portSchema = z.coerce.number('must be a port number').int().min(0).max(65535);

const environmentSchema = z.object({
    DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    PUBLIC_URL: originSchema,
    SECRET_KEY: requiredTextSchema.min(32, 'must have at least 32 characters'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an address like smtps://user:password@mail.example.com' }),
    MAIL_FROM: requiredTextSchema.includes('@', { error: 'must contain an email address' }),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4400),
    FILES_DIR: z.string().default('files'),
    /** Addresses or ranges of reverse proxies whose X-Forwarded-For is trusted. */
    TRUSTED_PROXIES: z.string().default('loopback'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    METRICS_PORT: portSchema.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
});

const singleSignOnSchema = z.object({
    OIDC_ISSUER: serviceUrlSchema,
    OIDC_CLIENT_ID: requiredTextSchema,
    OIDC_CLIENT_SECRET: requiredTextSchema,
});

const readerSchema = z.object({
    READER_URL: serviceUrlSchema,
    READER_KEY: z.string().optional(),
    READER_MODEL: requiredTextSchema,
    READER_NAME: requiredTextSchema,
});

const bankSchema = z.object({
    BANK_URL: serviceUrlSchema,
    /** Origins, besides that of BANK_URL, that setup tokens and access URLs may point at. */
    BANK_ORIGINS: z
        .string()
        .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
        .pipe(z.array(originSchema))
        .default([]),
});

const s3Schema = z.object({
    S3_URL: serviceUrlSchema,
    S3_BUCKET: requiredTextSchema,
    S3_ACCESS_KEY: requiredTextSchema,
    S3_SECRET_KEY: requiredTextSchema,
    S3_REGION: z.string().default('us-east-1'),
});

export type Environment = Record<string, string | undefined>;

export interface Settings extends z.infer<typeof environmentSchema> {
    singleSignOn?: z.infer<typeof singleSignOnSchema>;
    reader?: z.infer<typeof readerSchema>;
    bank?: z.infer<typeof bankSchema>;
    s3?: z.infer<typeof s3Schema>;
}

function parseGroup<Schema extends z.ZodObject>(schema: Schema, environment: Environment): z.output<Schema> {
    const values = Object.keys(schema.shape).map((name) => [name, environment[name]?.trim() || undefined]);
    const result = schema.safeParse(Object.fromEntries(values));
    if (result.success) return result.data;
    const problems = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
    throw new StartupError(`Invalid settings: ${problems.join('; ')}.`);
}

/** An optional group is off when none of its variables is set, and must be complete otherwise. */
function parseOptionalGroup<Schema extends z.ZodObject>(
    schema: Schema,
    environment: Environment,
): z.output<Schema> | undefined {
    return Object.keys(schema.shape).some((name) => environment[name]) ? parseGroup(schema, environment) : undefined;
}

export function readSettings(environment: Environment): Settings {
    return {
        ...parseGroup(environmentSchema, environment),
        singleSignOn: parseOptionalGroup(singleSignOnSchema, environment),
        reader: parseOptionalGroup(readerSchema, environment),
        bank: parseOptionalGroup(bankSchema, environment),
        s3: parseOptionalGroup(s3Schema, environment),
    };
}
