import { randomUUID } from 'node:crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeFiles } from './nativeFiles';

// expo-file-system runs unchanged, over the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const CSV_FILE = { fileName: 'Año 2026.csv', mimeType: 'text/csv', content: '\uFEFFPeña,8\r\n' };
const STATEMENT = { fileName: 'kilowage-2026.pdf', html: '<p>Statement</p>' };

/** The native pickers and the PDF renderer write to `<cache>/<directoryName>/<uuid>`. */
function createCacheFile(directoryName, content) {
  const file = new File(Paths.cache, directoryName, randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return { uri: file.uri };
}

function pickFileWithContent(content) {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [createCacheFile('DocumentPicker', content)],
  });
  return nativeFiles.pickFile();
}

function listFileNames(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

function getLastShare() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { file: new File(uri), mimeType };
}

beforeEach(() => {
  shareAsync.mockClear();
  printToFileAsync.mockImplementation(async () => createCacheFile('Print', '%PDF'));
});

test('shares a text file as UTF-8 under its name and MIME type', async () => {
  await nativeFiles.shareTextFile(CSV_FILE);

  const { file, mimeType } = getLastShare();
  expect([file.name, mimeType]).toEqual(['Año 2026.csv', 'text/csv']);
  expect(Buffer.from(await file.bytes())).toEqual(Buffer.from(CSV_FILE.content));
});

test('shares the rendered PDF under its file name', async () => {
  await nativeFiles.sharePdf(STATEMENT);

  const { file, mimeType } = getLastShare();
  expect([file.name, mimeType]).toEqual(['kilowage-2026.pdf', 'application/pdf']);
  expect(await file.text()).toBe('%PDF');
});

test('renders US Letter and applies the margins exactly once', async () => {
  await nativeFiles.sharePdf(STATEMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 612,
    height: 792,
    ...Platform.select({
      ios: { html: STATEMENT.html, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: { html: expect.stringMatching(/^<p>Statement<\/p>.*@page \{.*margin: 36pt/) },
    }),
  });
});

test('rejects and shares nothing when rendering fails', async () => {
  const error = new Error('An error occurred while writing the PDF data');
  printToFileAsync.mockRejectedValueOnce(error);

  await expect(nativeFiles.sharePdf(STATEMENT)).rejects.toBe(error);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('reads the size and bytes of a picked file', async () => {
  const pickedFile = await pickFileWithContent('\uFEFF"ñ"');

  expect(pickedFile.sizeBytes).toBe(7);
  expect(Buffer.from(await pickedFile.readBytes()).toString()).toBe('\uFEFF"ñ"');
});

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await nativeFiles.pickFile()).toBeNull();
});

test('deletes the temporary file, and succeeds when there is none', async () => {
  await nativeFiles.shareTextFile(CSV_FILE);

  nativeFiles.deleteTemporaryFile();
  nativeFiles.deleteTemporaryFile();

  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('keeps only the most recent temporary file', async () => {
  await nativeFiles.shareTextFile(CSV_FILE);
  await pickFileWithContent('{}');
  await nativeFiles.sharePdf(STATEMENT);
  await nativeFiles.sharePdf(STATEMENT);

  expect(listFileNames(Paths.cache)).toEqual(['kilowage-2026.pdf']);
});
