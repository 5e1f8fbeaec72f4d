import { randomUUID } from 'node:crypto';
import { TODAY } from './support/clock';
import { expect, test } from './support/fixtures';
import { createDayRow, createProfileRow } from './support/rows';

const NOT_A_NUMBER = 'Enter a number, using digits and one decimal point';

// On a small phone, most forms scroll.
test.use({ viewport: { width: 360, height: 600 } });

test('typed hours are read exactly, or refused beside their field', async ({ startApp }) => {
  const { dashboard, editor } = await startApp([createProfileRow()]);
  await dashboard.openToday();
  await editor.tapButton('Save');
  await editor.expectText('Add hours or an extra');

  for (const [text, expectedGross] of [
    [' 8 ', '$400.00'],
    ['.5', '$25.00'],
    ['8.', '$400.00'],
    ['7,5', '$375.00'],
    ['08', '$400.00'],
    ['7:30', '$375.00'],
    ['', '$0.00'],
  ]) {
    await editor.fillHours({ Regular: text });
    await editor.expectGross(expectedGross);
  }

  await editor.fillFields({ 'Note (optional)': 'Pole 14' });
  for (const [text, expectedMessage] of [
    ['24.5', 'Enter a number from 0 to 24'],
    ['1e3', NOT_A_NUMBER],
    ['7:15', 'Use half-hour steps'],
    ['-1', 'Enter a number from 0 to 24'],
    ['1.2.3', NOT_A_NUMBER],
  ]) {
    await editor.fillHours({ Regular: text });
    await editor.getButton('Repeat on…').scrollIntoViewIfNeeded();
    // Unlike a tap in a browser, this leaves the input focused, as a tap on a phone does.
    await editor.getButton('Save').dispatchEvent('click');
    await editor.expectFieldError('Regular hours', expectedMessage);
    await editor.expectFields({ 'Regular hours': text, 'Note (optional)': 'Pole 14' });
  }

  await editor.fillHours({ Regular: '16', OT1: '8.5' });
  await editor.tapButton('Save');
  await editor.expectText("A day can't total more than 24 hours");
  await editor.fillHours({ Regular: '15:30' });
  await editor.saveForm();
  await dashboard.expectLoggedDays(['Thu, Nov 19, 24 h']);
});

test('notes, labels, amounts, miles and extras have limits', async ({ startApp }) => {
  const { dashboard, editor } = await startApp([
    createProfileRow({ mileageRate: '0.5' }),
    createDayRow(TODAY, { extras: Array(19).fill({ type: 'misc', amount: '1', taxable: true }) }),
  ]);
  const { extraSheet } = editor;
  await dashboard.openToday();

  await editor.openExtraSheet('Per diem');
  await extraSheet.fillFields({ Amount: '100000.01', 'Label (optional)': 'x'.repeat(61) });
  await extraSheet.tapButton('Add per diem');
  await extraSheet.expectFieldError('Amount', 'Enter a number from 0 to 100,000');
  await extraSheet.selectRadio('Mileage');
  await extraSheet.fillFields({ Miles: '5000.1' });
  await extraSheet.tapButton('Add mileage');
  await extraSheet.expectFieldError('Miles', 'Enter a number from 0 to 5,000');
  await extraSheet.fillFields({ Miles: '1,250' });
  await extraSheet.tapButton('Add mileage');
  await extraSheet.expectFieldError('Label (optional)', 'Keep it to 60 characters');
  await extraSheet.fillFields({ 'Label (optional)': 'x'.repeat(60) });
  await extraSheet.closeWithButton('Add mileage');
  await expect(editor.getButton('A day holds up to 20 extras')).toBeDisabled();

  await editor.fillFields({ 'Note (optional)': 'x'.repeat(501) });
  await editor.getButton('Previous day').scrollIntoViewIfNeeded();
  await editor.tapButton('Save');
  await editor.expectFieldError('Note (optional)', 'Keep the note to 500 characters');
  await editor.fillFields({ 'Note (optional)': 'x'.repeat(500) });
  await editor.saveForm();
  await dashboard.expectGross('$1,044.00');
});

test('typed rates and multipliers are read exactly, or refused', async ({ startApp }) => {
  const { settings } = await startApp([createProfileRow()]);
  await settings.openScreen('Rates');

  for (const [label, text, expectedMessage, validText] of [
    ['Regular rate', '1,000', 'That comma could mean thousands or decimals', '50'],
    ['Regular rate', '80.76251', 'Use at most 4 decimal places', '52,125'],
    ['OT2 base rate', '1000.01', 'Enter a number from 0 to 1,000', ''],
    ['OT1 multiplier', '1.52', 'Use steps of 0.05', '1.15'],
    ['OT2 multiplier', '5.05', 'Enter a number from 1 to 5', '5'],
  ]) {
    await settings.fillFields({ [label]: text });
    await settings.getRow('Rate sets').scrollIntoViewIfNeeded();
    await settings.tapButton('Save');
    await settings.expectFieldError(label, expectedMessage);
    await settings.expectFields({ [label]: text });
    await settings.fillFields({ [label]: validText });
  }

  await settings.tapButton('Back');
  await settings.answerDiscardPrompt('Keep editing');
  await settings.saveForm();
  await settings.expectText('$52.125/h · OT1 1.15× · OT2 5×');
});

test('deductions above 100% are refused in view', async ({ startApp }) => {
  const namedDeductions = Array.from({ length: 10 }, (_, index) => ({
    id: randomUUID(),
    name: `Fund ${index}`,
    mode: 'pctGross' as const,
    value: '1',
  }));
  const { settings } = await startApp([createProfileRow({ namedDeductions })]);
  await settings.openScreen('Taxes and dues');

  await settings.selectRadio('Percent');
  await settings.fillFields({ 'Dues amount': '150' });
  await settings.tapButton('Save');
  await settings.expectFieldError('Dues amount', 'Enter a number from 0 to 100');
  await settings.selectRadio('Flat');
  await settings.expectNoText('Enter a number from 0 to 100');

  await settings.fillFields({ Federal: '82.351', FICA: '7.65%', 'Dues amount': '$1,250.50' });
  await settings.root.getByText('You can add up to 10 other deductions').scrollIntoViewIfNeeded();
  await settings.tapButton('Save');
  await expect(settings.root.getByText("can't be more than 100%")).toBeInViewport();
  await settings.fillFields({ Federal: '82.35' });
  await settings.saveForm();
  await settings.expectText('90% tax · $1,250.50 dues · 10 others');
});

test('no rate of a rate set can exceed $1,000', async ({ startApp }) => {
  const expectedMessage = 'That takes a rate set above $1,000 an hour';
  const { settings } = await startApp([createProfileRow()]);
  await settings.openScreen('Rates', 'Rate sets');
  await settings.tapButton('Add rate set');
  const sheet = settings.getDialog('Add rate set');
  const premiumLabel = 'Dollars on top of your main rates';
  await sheet.selectRadio('Plus $/h');
  await sheet.fillFields({ Name: 'Storm', [premiumLabel]: '951' });
  await sheet.tapButton('Save');
  await sheet.expectFieldError(premiumLabel, expectedMessage);
  await sheet.selectRadio('Fixed rate');
  await sheet.expectNoText(expectedMessage);
  await sheet.selectRadio('Plus $/h');
  await sheet.fillFields({ [premiumLabel]: '900' });
  await sheet.closeWithButton('Save');
  await settings.goBack();

  await settings.fillFields({ 'Regular rate': '100.01' });
  await settings.tapButton('Save');
  await settings.expectFieldError('Regular rate', expectedMessage);
  await settings.fillFields({ 'Regular rate': '100', 'OT2 base rate': '101' });
  await settings.tapRow('Back-dated raise');
  await settings.expectFieldError('OT2 base rate', expectedMessage);
  await settings.fillFields({ 'OT2 base rate': '' });
  await settings.saveForm();
  await settings.expectText('$100.00/h');
});
