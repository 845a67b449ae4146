import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

import { PROJECT_ROOT, runExpoExport } from './expoExport';

const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

export interface PreviewServer {
  origin: string;
  close(): void;
}

/** Exports the dev entry for the browser to `dev/dist/<buildName>` and serves it on loopback. */
export async function startPreviewServer(buildName: string): Promise<PreviewServer> {
  const devDirectory = join(PROJECT_ROOT, 'dev');
  const outputDirectory = join(devDirectory, 'dist', buildName);
  runExpoExport(devDirectory, ['--platform', 'web', '--output-dir', outputDirectory]);

  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const filePath = join(outputDirectory, pathname === '/' ? 'index.html' : pathname);
    try {
      const content = await readFile(filePath);
      response.setHeader(
        'Content-Type',
        CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream',
      );
      response.end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, close: () => server.close() };
}
