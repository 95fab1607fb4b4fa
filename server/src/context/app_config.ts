import type { CountryCode } from 'libphonenumber-js';

export interface AppConfig {
  /** Origin at which clients reach this server, without a trailing slash. */
  publicUrl: string;
  /** Origins whose pages may call the API. */
  corsOrigins: (string | RegExp)[];
  /** Number of reverse proxies in front of the server. */
  trustedProxyCount: number;
  /** Key for signed URLs and keyed hashes. */
  signingSecret: string;
  currencyCode: string;
  timeZone: string;
  /** Region of a phone number that has no `+` prefix and whose request names no region. */
  defaultPhoneRegion: CountryCode;
  /** Lower-case addresses whose accounts get the admin role. */
  adminEmails: string[];
  legalLinks: { termsUrl?: string; privacyUrl?: string; contactUrl?: string };
  /** Without a STUN server, calls connect only within one network. */
  stunUrls: string[];
  /** Relays the calls that no direct route can carry. `secret` is coturn's `static-auth-secret`. */
  turnServer?: { urls: string[]; secret: string };
}
