import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createProxyServer } from 'httpxy';
import sirv from 'sirv';

/**
 * Equals EXPO_PUBLIC_API_URL in the `export` script. Metro caches inlined variables, so the bundle
 * holds a constant path and this server forwards it to whichever port the API has.
 */
export const API_PATH = '/api';

export interface PreviewServer {
  baseUrl: string;
  stopServer(): Promise<void>;
}

/** Serves the output of `exportPreview` on a free loopback port. */
export async function servePreview(
  exportDirectory: string,
  apiUrl: string,
): Promise<PreviewServer> {
  const serveStaticFile = sirv(exportDirectory, { etag: true });
  const proxy = createProxyServer({ target: apiUrl });
  const server = createServer((request, response) => {
    if (request.url?.startsWith(`${API_PATH}/`)) {
      request.url = request.url.slice(API_PATH.length);
      proxy.web(request, response).catch(() => response.destroy());
    } else {
      serveStaticFile(request, response);
    }
  });
  // Closing an idle connection races with a client that is reusing it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
