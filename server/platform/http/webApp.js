import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import precompressed from 'express-static-gzip';

const WEB_BUILD = fileURLToPath(new URL('../../../dist', import.meta.url));
const HASHED_NAME = /[0-9a-f]{32}/;

/** Serves the web build, and its page for every address that the app itself routes. */
export function webApp() {
  const files = precompressed(WEB_BUILD, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (res, file) =>
        res.set(
          'Cache-Control',
          HASHED_NAME.test(file.slice(WEB_BUILD.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router()
    .use(files)
    .get(/^\/(?!_expo\/|assets\/)/, (req, res, next) => {
      req.url = '/index.html';
      files(req, res, next);
    });
}
