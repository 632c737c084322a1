import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';
import { runExpo } from './expo';

const PORT = 8790;
export const PREVIEW_URL = `http://127.0.0.1:${PORT}`;

/** Exports the dev app, unless PREBUILT is set, and serves the export. */
export async function startPreview(): Promise<Server> {
  if (!process.env.PREBUILT) {
    const [status] = await once(
      runExpo(['export', '-p', 'web', '--no-minify', '--output-dir', 'dist']),
      'exit',
    );
    if (status !== 0) throw new Error('The browser build failed.');
  }
  const server = createServer(sirv('dev/dist', { single: true, etag: true }));
  await once(server.listen(PORT, '127.0.0.1'), 'listening');
  return server;
}
