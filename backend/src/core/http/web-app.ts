import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the built web app, precompressed. Any other page address gets the app, which routes it. */
export function serveWebApp(root: string) {
  const files = expressStaticGzip(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      cacheControl: false,
      redirect: false,
      setHeaders: (res, path) =>
        res.setHeader(
          'Cache-Control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });

  return Router()
    .use(files)
    .use(['/_expo', '/assets', '/pdfjs'], (_req, res) => res.sendStatus(404))
    .get('/{*page}', (_req, res) =>
      res.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } }),
    );
}
