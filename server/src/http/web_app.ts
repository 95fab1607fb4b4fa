import compression from 'compression';
import express, { Router, type NextFunction, type Request, type Response } from 'express';
import helmet from 'helmet';

const GOOGLE_SIGN_IN = 'https://accounts.google.com';
const GOOGLE_MAPS = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];
const SENTRY = 'https://*.sentry.io';

const pageSecurityHeaders = helmet({
  crossOriginOpenerPolicy: false,
  // Google checks the referring origin for sign-in and for a restricted Maps key.
  referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", GOOGLE_SIGN_IN, 'https://maps.googleapis.com', 'https://maps.gstatic.com'],
      connectSrc: ["'self'", 'blob:', 'data:', ...GOOGLE_MAPS, SENTRY],
      frameSrc: [GOOGLE_SIGN_IN],
      imgSrc: ["'self'", 'blob:', 'data:', ...GOOGLE_MAPS],
      mediaSrc: ["'self'", 'blob:', 'data:'],
      workerSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

function skipUnlessPageLoad(request: Request, _response: Response, next: NextFunction): void {
  next(request.accepts(['json', 'html']) === 'html' ? undefined : 'route');
}

/** Serves the web export: content-hashed files for a year, and the page itself at every screen's path. */
export function createWebAppRouter(webDirectory: string): Router {
  return Router()
    .get(
      ['/_expo/*path', '/assets/*path'],
      compression(),
      express.static(webDirectory, { immutable: true, maxAge: '1y' }),
    )
    .get('/favicon.ico', express.static(webDirectory, { maxAge: '1d' }))
    .get('/{*path}', skipUnlessPageLoad, pageSecurityHeaders, compression(), (_request, response) => {
      response.vary('Accept').sendFile('index.html', { root: webDirectory, headers: { 'Cache-Control': 'no-cache' } });
    });
}
