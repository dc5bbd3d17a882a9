import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves the production build in `dist/` on a free loopback port. */
export async function serveBuild() {
  const server = createServer(sirv('dist', { dev: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  server.unref();
  return `http://127.0.0.1:${server.address().port}`;
}
