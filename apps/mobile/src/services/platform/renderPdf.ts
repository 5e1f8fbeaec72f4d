import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { appendPageStyle, PAGE_LAYOUT } from './pageLayout';

/** Returns a cache file with a random name. The caller moves or deletes it. */
export async function renderPdf(html: string): Promise<File> {
  const { width, height, margin } = PAGE_LAYOUT;
  // Only iOS implements the `margins` option; Android reads the margins from the `@page` rule.
  const content =
    Platform.OS === 'ios'
      ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
      : { html: appendPageStyle(html) };
  const { uri } = await printToFileAsync({ ...content, width, height });
  return new File(uri);
}
