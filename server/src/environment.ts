import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';
import type { AppConfig } from './context/app_config.ts';
import { timeZoneSchema } from './http/common_schemas.ts';
import { getMinorUnitDigits } from './modules/system/currency.ts';
import { PAYPAL_API_URLS, type PayPalSettings } from './providers/paypal/paypal_client.ts';

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const webUrlSchema = z.url({ protocol: /^https?$/ });
const originSchema = webUrlSchema.transform((url) => new URL(url).origin);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  PUBLIC_URL: originSchema,
  SIGNING_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string(),
  GOOGLE_CLIENT_IDS: listSchema.pipe(z.array(z.string()).min(1)),
  ADMIN_EMAILS: listSchema.pipe(z.array(z.email().toLowerCase())).default([]),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  WEB_DIRECTORY: z.string().optional(),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CURRENCY_CODE: z.enum(Intl.supportedValuesOf('currency'), 'Expected an ISO 4217 code').default('USD'),
  TIME_ZONE: timeZoneSchema.default('UTC'),
  DEFAULT_PHONE_REGION: z.enum(getCountries(), 'Expected an ISO 3166-1 alpha-2 code').default('US'),
  STUN_URLS: listSchema.pipe(z.array(z.string().regex(/^stuns?:\S+$/, 'Expected a stun: URL'))).default([]),
  TURN_URLS: listSchema.pipe(z.array(z.string().regex(/^turns?:\S+$/, 'Expected a turn: or turns: URL'))).optional(),
  TURN_SECRET: z.string().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  PAYPAL_CLIENT_ID: z.string().optional(),
  PAYPAL_CLIENT_SECRET: z.string().optional(),
  PAYPAL_ENVIRONMENT: z.enum(['live', 'sandbox']).default('live'),
  TERMS_URL: webUrlSchema.optional(),
  PRIVACY_URL: webUrlSchema.optional(),
  CONTACT_URL: z.url({ protocol: /^(https?|mailto)$/, error: 'Expected an https: or mailto: URL' }).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws one error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const parsed = environmentSchema.safeParse(setVariables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

/** Undefined when neither PayPal credential is set. */
export function toPayPalSettings(environment: Environment): PayPalSettings | undefined {
  const { PAYPAL_CLIENT_ID: clientId, PAYPAL_CLIENT_SECRET: clientSecret, CURRENCY_CODE: currencyCode } = environment;
  if (!clientId && !clientSecret) return undefined;
  if (!clientId || !clientSecret) {
    throw new Error('Invalid configuration. PAYPAL_CLIENT_ID and PAYPAL_CLIENT_SECRET must be set together');
  }
  const apiUrl = PAYPAL_API_URLS[environment.PAYPAL_ENVIRONMENT];
  return { apiUrl, clientId, clientSecret, currencyCode, minorUnitDigits: getMinorUnitDigits(currencyCode) };
}

function toTurnServer({ TURN_URLS: urls, TURN_SECRET: secret }: Environment): AppConfig['turnServer'] {
  if (urls && secret) return { urls, secret };
  if (urls || secret) throw new Error('Invalid configuration. TURN_URLS and TURN_SECRET must be set together');
  return undefined;
}

export function toAppConfig(environment: Environment): AppConfig {
  return {
    publicUrl: environment.PUBLIC_URL,
    corsOrigins: environment.CORS_ORIGINS,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    signingSecret: environment.SIGNING_SECRET,
    currencyCode: environment.CURRENCY_CODE,
    timeZone: environment.TIME_ZONE,
    defaultPhoneRegion: environment.DEFAULT_PHONE_REGION,
    adminEmails: environment.ADMIN_EMAILS,
    legalLinks: {
      termsUrl: environment.TERMS_URL,
      privacyUrl: environment.PRIVACY_URL,
      contactUrl: environment.CONTACT_URL,
    },
    stunUrls: environment.STUN_URLS,
    turnServer: toTurnServer(environment),
  };
}
