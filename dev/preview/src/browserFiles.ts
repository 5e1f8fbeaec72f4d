import { appendPageStyle } from '@kilowage/mobile/src/services/platform/pageLayout';
import type {
  FileService,
  HtmlDocument,
  PickedFile,
  TextFile,
} from '@kilowage/mobile/src/services/platform/types';

const PRINT_FRAME_ID = 'print-frame';

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  return new Promise((resolve) => {
    const resolveSelection = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? {
              sizeBytes: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

async function downloadTextFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const objectUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
  URL.revokeObjectURL(objectUrl);
}

/** The frame remains until the next call, because `print` can return while its dialog is open. */
async function printDocument({ fileName, html }: HtmlDocument): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: fileName,
    srcdoc: appendPageStyle(html),
  });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const browserFiles: FileService = {
  pickFile,
  shareTextFile: downloadTextFile,
  sharePdf: printDocument,
};
