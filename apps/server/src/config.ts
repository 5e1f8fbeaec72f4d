import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const SECRET_REQUIREMENT =
  `must be at least ${MIN_SECRET_LENGTH} random characters; ` +
  'generate one with `openssl rand -base64 48`';

function isStrongSecret(secret: string): boolean {
  const isRepeatedPattern = /^(.+)\1+$/.test(secret);
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS &&
    !isRepeatedPattern
  );
}

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const countSchema = z.coerce.number().int().positive();
const originSchema = z
  .string()
  .refine(
    (origin) => URL.canParse(origin) && new URL(origin).origin === origin,
    'must be an origin such as https://app.example.com',
  );
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

const configSchema = z
  .object({
    DATABASE_URL: z
      .string('is required')
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// connection URL'),
    JWT_SECRET: z.string(SECRET_REQUIREMENT).refine(isStrongSecret, SECRET_REQUIREMENT),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
    CORS_ORIGINS: createListSchema(originSchema),
    TRUSTED_PROXIES: createListSchema(proxySchema),
    DATABASE_POOL_SIZE: countSchema.default(10),
    MAX_REQUESTS_PER_IP: countSchema.default(30_000),
    MAX_AUTH_ATTEMPTS_PER_IP: countSchema.default(300),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    jwtSecret: environment.JWT_SECRET,
    host: environment.HOST,
    port: environment.PORT,
    logLevel: environment.LOG_LEVEL,
    corsOrigins: environment.CORS_ORIGINS,
    trustedProxies: environment.TRUSTED_PROXIES,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    maxRequestsPerIp: environment.MAX_REQUESTS_PER_IP,
    maxAuthAttemptsPerIp: environment.MAX_AUTH_ATTEMPTS_PER_IP,
  }));

export type ServerConfig = z.output<typeof configSchema>;

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function loadConfig(environment: Record<string, string | undefined>): ServerConfig {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
