import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { errors } from '@pabal/contract/core/errors';
import cookieParser from 'cookie-parser';
import cors from 'cors';
import express, { type Router } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { answerError } from './answer-error';
import { serveWebApp } from './web-app';

// 100 MB from a phone on a poor connection.
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;
// Longer than the minute that proxies keep an idle connection, so that they never reuse a closed one.
const KEEP_ALIVE_MS = 65_000;

export interface HttpOptions {
  trustProxy: number;
  /** The built web app. */
  webDir?: string;
  /** Where the web app runs, when another server than this one serves it. */
  webOrigin?: string;
}

const securityHeaders = (publicUrl: string) =>
  helmet({
    crossOriginResourcePolicy: { policy: 'same-site' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:', publicUrl.replace(/^http/, 'ws')],
        upgradeInsecureRequests: null,
      },
    },
  });

// Headers and query strings hold tokens and search terms, so neither is logged.
const requestLog = (ctx: Context) =>
  pinoHttp({
    logger: ctx.log,
    wrapSerializers: false,
    serializers: {
      req: (req: IncomingMessage) => ({ method: req.method, path: req.url?.split('?')[0] }),
      res: (res: ServerResponse) => ({ status: res.statusCode }),
    },
  });

export function createHttpServer(
  ctx: Context,
  routes: Router,
  { trustProxy, webDir, webOrigin }: HttpOptions,
) {
  const app = express().set('trust proxy', trustProxy).set('etag', false).use(securityHeaders(ctx.publicUrl));
  if (webOrigin) app.use(cors({ origin: webOrigin, credentials: true, maxAge: 3600 }));

  app.use('/api', requestLog(ctx), cookieParser(), express.json({ limit: '1mb' }), (_req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use('/api', routes, (_req, _res, next) => next(new Refusal(errors.notFound)));
  if (webDir) app.use(serveWebApp(webDir));
  app.use(answerError(ctx));

  return createServer({ requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_MS }, app);
}
