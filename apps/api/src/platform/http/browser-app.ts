import { join } from 'node:path';
import express, { type Router } from 'express';

/** Serves the browser build. Any other path under it is one of the app's links. */
export function browserApp(directory: string): Router {
  const router = express.Router();
  for (const hashed of ['_expo', 'assets']) {
    const forever = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(`/${hashed}`, express.static(join(directory, hashed), forever));
  }
  router.use(express.static(directory, { index: false, redirect: false }));
  router.get('/{*link}', (_request, response) =>
    response.sendFile('index.html', { root: directory }),
  );
  return router;
}
