import { TODAY } from './support/clock';
import { setDeviceLanguage } from './support/deviceSettings';
import { expect, test } from './support/fixtures';
import { createDayRow, createProfileRow, createWeekRows } from './support/rows';

test.describe('on a phone whose locale writes euros with a decimal comma', () => {
  test.use({ locale: 'es-ES' });

  test('text and dates are in Spanish, and money is in US dollars', async ({
    app: { page, auth, dashboard, editor, log },
    createAccount,
  }) => {
    const account = await createAccount([createProfileRow(), ...createWeekRows('2026-11-16')]);
    await page.goto('/');
    await auth.fillFields({ Correo: account.email, Contraseña: account.password });
    await auth.tapButton('Iniciar sesión');

    await dashboard.expectText('Neto estimado', '16 – 22 nov', 'Quedan 3 días');
    await dashboard.expectGross('$2,000.00');

    await dashboard.tapButton('Registrar día');
    await editor.expectText('Hoy, jue. 19 nov');
    await editor.fillFields({ 'Horas (OT1)': '1,25' });
    await editor.tapButton('Guardar');
    await editor.expectFieldError('Horas (OT1)', 'Usa incrementos de media hora');
    await editor.fillFields({ 'Horas (OT1)': '1,5' });
    await editor.closeWithButton('Guardar');
    await dashboard.expectGross('$2,112.50');

    await page.getByRole('tab', { name: 'Registro' }).tap();
    await log.selectRadio('Calendario');
    await log.expectText('noviembre 2026', 'lun. mar. mié.');
  });
});

test("the app follows a change of the phone's language, and defaults to English", async ({
  app: { page, auth },
}) => {
  await page.goto('/');
  await expect(auth.getButton('Sign in')).toBeVisible();

  await setDeviceLanguage(page, 'es-MX');
  await expect(auth.getButton('Iniciar sesión')).toBeVisible();

  await setDeviceLanguage(page, 'fr-CA');
  await expect(auth.getButton('Sign in')).toBeVisible();
});

test("the choice in Settings overrides the phone's language and survives a reload", async ({
  startApp,
}) => {
  const { page, dashboard, settings } = await startApp([createProfileRow(), createDayRow(TODAY)]);
  await settings.openScreen('Appearance and language');
  await settings.selectRadio('Español');
  await settings.expectHeading('Apariencia e idioma');

  await page.reload();
  await dashboard.expectText('Neto estimado', '16 – 22 nov');

  await page.getByRole('tab', { name: 'Ajustes' }).tap();
  await settings.tapRow('Apariencia e idioma');
  await expect(settings.getRadio('Español')).toBeChecked();
  await settings.selectRadio('Igual que este teléfono');
  await settings.expectHeading('Appearance and language');
});
