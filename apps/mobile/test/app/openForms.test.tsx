import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDayEdit,
  createGoalEdit,
  createPayStubEdit,
  createProfileEdit,
} from '../../src/services/records/rowEdits';
import { createChange, createDay, createProfile } from '../support/fixtures';
import { enterText, pressControl, runAndFlush } from '../support/interactions';
import { createOnboardedDevice, openTab, renderApp } from '../support/renderApp';

const PERIOD_ROW = { id: randomUUID(), periodStart: '2026-11-16', periodEnd: '2026-11-22' };
const LATER_TIMESTAMP = '2026-12-01T00:00:00.000Z';

const createGoal = (target) => createGoalEdit({ ...PERIOD_ROW, type: 'otHours', target });
const createStub = (grossEarnings) => createPayStubEdit({ ...PERIOD_ROW, grossEarnings });

/** Stores `edit` on the server as another client would. */
function pushRemoteEdit({ api }, edit, updatedAt?) {
  expect(api.findUser().rows.applyChange(createChange(edit, updatedAt)).status).toBe('applied');
}

function expectTakeHome(amount) {
  expect(screen.getByTestId('period-take-home')).toHaveTextContent(amount);
}

const FORMS = [
  {
    formName: 'day',
    fieldLabel: 'Regular hours',
    // The form trims a note, which must not count as a change.
    initialEdit: createDayEdit(createDay({ note: 'Storm ' })),
    remoteEdit: createDayEdit(createDay({ regHours: 10 })),
    openForm: () => pressControl(/^Thu, Nov 19/),
  },
  {
    formName: 'goal',
    fieldLabel: 'Target for this period',
    initialEdit: createGoal('10'),
    remoteEdit: createGoal('20'),
    openForm: () => pressControl(/10 h to go/),
  },
  {
    formName: 'pay stub',
    fieldLabel: 'Gross earnings',
    initialEdit: createStub('400'),
    remoteEdit: createStub('500'),
    saveLabel: 'Compare with my log',
    async openForm() {
      await openTab('Log');
      await runAndFlush(() => fireEvent.press(screen.getByTestId('period-totals')));
      await pressControl(/^Your stub is/);
      await pressControl('Edit stub');
    },
  },
  {
    formName: 'deductions',
    fieldLabel: 'Federal',
    remoteEdit: createProfileEdit(createProfile({ fedTaxPct: '12' })),
    async openForm() {
      await openTab('Settings');
      await pressControl(/^Taxes and dues/);
    },
  },
];

async function pullIntoOpenForm({ initialEdit, remoteEdit, openForm }) {
  const device = await createOnboardedDevice();
  if (initialEdit) pushRemoteEdit(device, initialEdit);
  await renderApp(device);
  await openForm();
  pushRemoteEdit(device, remoteEdit, LATER_TIMESTAMP);
  await runAndFlush(device.enterForeground);
  return device;
}

test.each(FORMS)(
  'an unchanged $formName form does not replace a version pulled while it was open',
  async ({ saveLabel = 'Save', ...form }) => {
    const device = await pullIntoOpenForm(form);
    const expectedRows = await device.listRows();

    await pressControl(saveLabel);

    expect(await device.listRows()).toEqual(expectedRows);
    expect(screen.queryByRole('button', { name: saveLabel })).not.toBeOnTheScreen();
  },
);

const listConflicts = ({ connection }) =>
  connection.getAllAsync('SELECT entity, origin FROM conflicts', []);

test.each(FORMS)(
  'a changed $formName form keeps a version pulled while it was open as a conflict',
  async ({ fieldLabel, saveLabel = 'Save', ...form }) => {
    const device = await pullIntoOpenForm(form);

    await enterText(fieldLabel, '9');
    await pressControl(saveLabel);

    expect(await listConflicts(device)).toEqual([
      { entity: form.remoteEdit.entity, origin: 'remote' },
    ]);
  },
);

test('a profile form merges a pulled change to other fields without a conflict', async () => {
  const device = await pullIntoOpenForm({
    ...FORMS[3],
    remoteEdit: createProfileEdit(createProfile({ mileageRate: '0.7' })),
  });

  await enterText('Federal', '9');
  await pressControl('Save');

  expect(screen.getByText('9% tax')).toBeOnTheScreen();
  expect(screen.getByText('$0.70 a mile')).toBeOnTheScreen();
  expect(await listConflicts(device)).toEqual([]);
});

test.each(FORMS)(
  'a $formName form keeps its input when a reload fails',
  async ({ fieldLabel, ...form }) => {
    const device = await pullIntoOpenForm(form);
    await enterText(fieldLabel, '9');

    device.failStatements(/key BETWEEN/);
    pushRemoteEdit(device, createDayEdit(createDay({ date: '2026-11-17' })));
    await runAndFlush(device.enterForeground);

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('9');
  },
);

test('an edit of a saved day is written when Save precedes the next render', async () => {
  await renderApp(await createOnboardedDevice({ days: [{}] }));
  await pressControl(/^Thu, Nov 19/);

  await runAndFlush(() => {
    fireEvent.changeText(screen.getByLabelText('Regular hours'), '9');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });

  expectTakeHome('$450.00');
});

test('the extra sheet keeps its mileage rate field when a pull sets that rate', async () => {
  const device = await createOnboardedDevice();
  await renderApp(device);
  await pressControl('Log day');
  await pressControl('Add extra');
  await pressControl('Mileage', 'radio');
  await enterText('Miles', '100');
  pushRemoteEdit(device, createProfileEdit(createProfile({ mileageRate: '0.7' })), LATER_TIMESTAMP);
  await runAndFlush(device.enterForeground);

  await enterText('Mileage rate', '0.7');
  await pressControl('Add mileage');
  await pressControl('Save');

  expectTakeHome('$70.00');
});
