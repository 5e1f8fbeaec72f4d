import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { renderPdf } from './renderPdf';
import type { FileService, HtmlDocument, PickedFile, TextFile } from './types';

const TEMPORARY_DIRECTORY_NAME = 'transfer';

function deleteTemporaryFile(): void {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/**
 * Deletes the previous temporary file, so at most one exists. It cannot be deleted earlier: on
 * Android, `shareAsync` can resolve before the receiving app has read it.
 */
function allocateTemporaryFile(fileName: string): File {
  deleteTemporaryFile();
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

async function pickFile(): Promise<PickedFile | null> {
  // No `type` filter: Android document providers report JSON under several MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = allocateTemporaryFile('picked');
  await new File(asset.uri).move(file);
  return { sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function shareTextFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const file = allocateTemporaryFile(fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function sharePdf({ fileName, html }: HtmlDocument): Promise<void> {
  const renderedFile = await renderPdf(html);
  const file = allocateTemporaryFile(fileName);
  await renderedFile.move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

export const nativeFiles: FileService = { pickFile, shareTextFile, sharePdf, deleteTemporaryFile };
