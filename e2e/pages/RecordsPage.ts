import { readFile, writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';
import type { Region } from './Region';
import { SettingsPage } from './SettingsPage';

/** "Your records", with the export sheet that Period Detail also opens. */
export class RecordsPage extends SettingsPage {
  readonly exportSheet = this.getDialog(/^Export /);
  readonly restoreSheet = this.getDialog('Restore a backup');
  readonly errorDialog = this.getDialog("Can't restore this file");

  async openRecords() {
    await this.openScreen('Your records');
  }

  private async downloadFile(region: Region, rowTitle: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      region.tapRow(rowTitle),
    ]);
    return {
      fileName: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async exportCsv() {
    return this.downloadFile(this.exportSheet, 'CSV spreadsheet');
  }

  /** Prints the document that the preview sends to the print dialog. Returns each page's text. */
  async exportPdf() {
    await this.exportSheet.tapRow('PDF statement');
    const html = await this.page.locator('#print-frame').getAttribute('srcdoc');
    const printPage = await this.page.context().newPage();
    await printPage.setContent(html ?? '');
    const pdf = await printPage.pdf({ preferCSSPageSize: true });
    await printPage.close();
    return (await extractText(new Uint8Array(pdf))).text;
  }

  async saveBackup() {
    return this.downloadFile(this, 'Save a backup');
  }

  async pickBackup(text: string) {
    const filePath = test.info().outputPath('backup.json');
    await writeFile(filePath, text);
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapRow('Restore a backup'),
    ]);
    await fileChooser.setFiles(filePath);
  }

  async expectPreview(expectedCounts: Record<'new' | 'identical' | 'different', number>) {
    for (const [category, count] of Object.entries(expectedCounts)) {
      await expect(this.restoreSheet.root.getByTestId(`restore-${category}-count`)).toHaveText(
        count.toLocaleString('en-US'),
      );
    }
  }
}
