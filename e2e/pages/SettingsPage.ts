import { ScreenPage } from './ScreenPage';

export class SettingsPage extends ScreenPage {
  readonly signOutDialog = this.getDialog('Sign out?');

  /** Opens the Settings tab and follows `titles`, each a row that opens a screen of that title. */
  async openScreen(...titles: string[]) {
    await this.openTab('Settings');
    for (const title of titles) {
      await this.tapRow(title);
      await this.expectHeading(title);
    }
  }

  /** Opens the Settings tab, and waits until sync is idle with no change queued. */
  async waitForSync() {
    await this.openTab('Settings');
    await this.expectText(/Sync status: Idle\s+Last synced today at \d+:\d\d\s[AP]M(?! ·)/);
  }

  async signOut() {
    await this.openTab('Settings');
    await this.tapRow('Sign out');
    await this.signOutDialog.closeWithButton('Sign out');
  }
}
