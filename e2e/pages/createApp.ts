import type { Credentials } from '@kilowage/core';
import type { Page } from '@playwright/test';
import { AuthPage } from './AuthPage';
import { BreakdownPage } from './BreakdownPage';
import { DashboardPage } from './DashboardPage';
import { DayEditorPage, type HoursByKind } from './DayEditorPage';
import { HistoryPage } from './HistoryPage';
import { LogPage } from './LogPage';
import { PayStubPage } from './PayStubPage';
import { ScreenPage } from './ScreenPage';
import { SettingsPage } from './SettingsPage';

export type App = ReturnType<typeof createApp>;

/** The page objects of one phone. `screen` serves any screen without an object of its own. */
export function createApp(page: Page) {
  const auth = new AuthPage(page);
  const dashboard = new DashboardPage(page);
  const editor = new DayEditorPage(page);
  return {
    page,
    auth,
    dashboard,
    editor,
    screen: new ScreenPage(page),
    log: new LogPage(page),
    history: new HistoryPage(page),
    breakdown: new BreakdownPage(page),
    payStub: new PayStubPage(page),
    settings: new SettingsPage(page),
    offlineBanner: page.getByText('Offline – changes saved on this phone'),

    /** Loads the app on a new install and signs in. */
    async startSession(credentials: Credentials) {
      await page.goto('/');
      await auth.signIn(credentials);
    },

    /** Starts and ends on the Dashboard. */
    async logToday(hoursByKind: HoursByKind) {
      await dashboard.openToday();
      await editor.fillHours(hoursByKind);
      await editor.saveForm();
    },
  };
}
