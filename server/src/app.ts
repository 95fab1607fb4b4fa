import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import type { AppContext } from './context/app_context.ts';

import { clientEvents, routes } from './feature_modules.ts';
import { handleError, handleUnknownRoute, MAX_JSON_BODY_KB } from './http/error_handler.ts';
import { createRequestLogger } from './http/logging.ts';
import type { RateLimiter } from './http/rate_limits.ts';
import type { Route } from './http/route.ts';
import { createRouter } from './http/router.ts';
import { createWebAppRouter } from './http/web_app.ts';
import { createCallerFinder } from './modules/auth/session_service.ts';
import { attachSocketServer } from './realtime/socket_server.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 7_200;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_SWEEP_INTERVAL_MS = 100;

export interface AppDependencies {
  context: AppContext;
  rateLimiter: RateLimiter;
  /** Routes that an entry point serves beside the API. */
  extraRoutes?: Route[];
  /** The app's web export, to serve from the same origin. */
  webDirectory?: string;
}

export interface App {
  /** Resolves with the bound port, which the system chooses when `port` is 0. */
  listen(port: number, host: string): Promise<number>;
  /** Stops accepting connections and waits for the requests in flight. */
  close(): Promise<void>;
}

export function createApp({ context, rateLimiter, extraRoutes = [], webDirectory }: AppDependencies): App {
  const allRoutes = [...routes, ...extraRoutes];
  const publicRoutes = allRoutes.filter(({ access }) => access === 'public');
  const protectedRoutes = allRoutes.filter(({ access }) => access !== 'public');
  const findCaller = createCallerFinder(context);

  const expressApp = express()
    .set('trust proxy', context.config.trustedProxyCount)
    .set('etag', false)
    .use(createRequestLogger(context.logger))
    // Any opener policy would stop Google's and PayPal's popups from reporting back.
    .use(helmet({ crossOriginOpenerPolicy: false }))
    .use(cors({ origin: context.config.corsOrigins, maxAge: PREFLIGHT_MAX_AGE_SECONDS }))
    .use(express.json({ limit: `${MAX_JSON_BODY_KB}kb` }))
    .use(createRouter({ context, routes: publicRoutes, findCaller, rateLimiter }));
  // Screens share paths with protected routes, such as /wallet. A page load has no bearer token, so it gets the app.
  if (webDirectory) expressApp.use(createWebAppRouter(webDirectory));
  expressApp
    .use(createRouter({ context, routes: protectedRoutes, findCaller, rateLimiter }))
    .use(handleUnknownRoute)
    .use(handleError);

  const httpServer = createServer(expressApp);
  const stopSocketServer = attachSocketServer(httpServer, { context, clientEvents, findCaller, rateLimiter });

  return {
    async listen(port, host) {
      await once(httpServer.listen(port, host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      stopSocketServer();
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(httpServer.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
