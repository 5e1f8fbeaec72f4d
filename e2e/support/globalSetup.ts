import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '@kilowage/dev/testServer';
import { exportPreview, servePreview } from '@kilowage/preview/harness';

async function exportTemporaryPreview() {
  const exportDirectory = mkdtempSync(join(tmpdir(), 'kilowage-preview-'));
  process.once('exit', () => rmSync(exportDirectory, { recursive: true, force: true }));
  await exportPreview(exportDirectory);
  return exportDirectory;
}

/** PREVIEW_EXPORT_DIRECTORY, an absolute path, reuses an existing export. Returns the teardown. */
export default async function startServers() {
  const apiServer = await startTestServer();
  try {
    const exportDirectory =
      process.env.PREVIEW_EXPORT_DIRECTORY || (await exportTemporaryPreview());
    const previewServer = await servePreview(exportDirectory, apiServer.baseUrl);
    process.env.E2E_PREVIEW_URL = previewServer.baseUrl;
    return async () => {
      await previewServer.stopServer();
      await apiServer.stopServer();
    };
  } catch (error) {
    await apiServer.stopServer();
    throw error;
  }
}
