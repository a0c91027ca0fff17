import { AUTOSAVE_DELAY_MS } from '@/services/autosave/autosaver';
import { createVisitEditors } from '@/services/autosave/visit-editors';
import { openTestServices } from '@/test/support/fake-adapters';
import { buildJob, getAugustTimestamp } from '@/test/support/job-builder';

const RECORDS = buildJob({
  outside: [
    [70, 50],
    [70, 50, 'dewPoint'],
  ],
  points: [{ values: [20, null] }],
});

let services;
let editors;
let reportFailure;

async function openEditors(unitSystem) {
  services = await openTestServices(RECORDS);
  await services.settingsStore.updateSettings({ unitSystem });
  reportFailure = jest.fn();
  editors = createVisitEditors(services, RECORDS.job, reportFailure);
}

/** Types one character at a time, pausing long enough after each for it to be saved. */
async function typeSlowly(editor, field, text) {
  for (let length = Math.min(1, text.length); length <= text.length; length++) {
    editor.setText(field, text.slice(0, length));
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  }
}

const getStatus = () => editors.autosaver.status.getState();
const getMoistureEditor = () => editors.getMoistureEditor(RECORDS.moistureReadings[0]);
const getAirEditor = (index) => editors.getAirEditor(RECORDS.airReadings[index]);
const readMoistureValue = async () => (await services.readRecords()).moistureReadings[0].value;
const readAirReading = async (index) => (await services.readRecords()).airReadings[index];

beforeEach(async () => {
  jest.useFakeTimers();
  await openEditors('imperial');
});

test.each([
  ['15', 15],
  ['12,5', 12.5],
  ['0', 0],
  ['', null],
])('typing %p stores %p', async (text, expected) => {
  await typeSlowly(getMoistureEditor(), 'value', text);
  expect([await readMoistureValue(), getStatus()]).toEqual([expected, 'saved']);
});

test('the status is not "saved" until the write has finished', () => {
  getMoistureEditor().setText('value', '15');
  expect(getStatus()).toBe('saving');
});

test('leaving a field saves it without waiting', async () => {
  getMoistureEditor().setText('value', '15');
  getMoistureEditor().commitEdit();
  await jest.advanceTimersByTimeAsync(0);
  expect(await readMoistureValue()).toBe(15);
});

test('a value typed back during a write still ends up stored', async () => {
  const applyChanges = services.repository.applyChanges.bind(services.repository);
  jest.spyOn(services.repository, 'applyChanges').mockImplementationOnce((changes) => {
    getMoistureEditor().setText('value', '20');
    return applyChanges(changes);
  });
  getMoistureEditor().setText('value', '15');
  await jest.runAllTimersAsync();
  expect([await readMoistureValue(), getStatus()]).toEqual([20, 'saved']);
});

test.each(['7o', '1,200', '12345'])(
  'the rejected reading %p returns the record to its value before the edit',
  async (text) => {
    await typeSlowly(getMoistureEditor(), 'value', text);
    expect([await readMoistureValue(), getStatus()]).toEqual([20, 'rejected']);
  },
);

test('rejected text stays in its field after the edit ends', async () => {
  await typeSlowly(getMoistureEditor(), 'value', '7o');
  getMoistureEditor().commitEdit();
  expect(getMoistureEditor().state.getState().texts).toEqual({ value: '7o' });
});

test('notes that grow past their limit keep what was stored on the way', async () => {
  const editor = editors.getDetailsEditor(RECORDS.visits[0]);
  editor.setText('notes', 'x'.repeat(4000));
  editor.setText('notes', 'x'.repeat(4001));
  await jest.runAllTimersAsync();
  expect([(await services.readRecords()).visits[0].notes?.length, getStatus()]).toEqual([4000, 'rejected']);
});

describe('an air row', () => {
  test('does not keep the 45 typed on the way to RH 450', async () => {
    await typeSlowly(getAirEditor(0), 'inputValue', '450');
    expect(await readAirReading(0)).toMatchObject({ dryBulbF: 70, inputValue: 50 });
  });

  test('stores air below freezing, with no GPP', async () => {
    await typeSlowly(getAirEditor(0), 'dryBulbF', '-4');
    expect(await readAirReading(0)).toMatchObject({ dryBulbF: -4, inputValue: 50, computedGpp: null });
  });

  test.each(['-61', '201'])('rejects a dry bulb of %s', async (text) => {
    await typeSlowly(getAirEditor(0), 'dryBulbF', text);
    expect([(await readAirReading(0)).dryBulbF, getStatus()]).toEqual([70, 'rejected']);
  });

  test('rejects a dry bulb below the stored dew point', async () => {
    await typeSlowly(getAirEditor(1), 'dryBulbF', '40');
    expect([(await readAirReading(1)).dryBulbF, getStatus()]).toEqual([70, 'rejected']);
  });

  test('stores both fields once the pair is possible again', async () => {
    await typeSlowly(getAirEditor(1), 'dryBulbF', '40');
    getAirEditor(1).commitEdit();
    await typeSlowly(getAirEditor(1), 'inputValue', '30');
    expect(await readAirReading(1)).toMatchObject({ dryBulbF: 40, inputValue: 30 });
  });

  test('reads rejected text again when its second input changes', async () => {
    await typeSlowly(getAirEditor(0), 'inputValue', '105');
    getAirEditor(0).replaceValues({ dryBulbF: 70, inputKind: 'humRatio', inputValue: null });
    await jest.runAllTimersAsync();
    expect((await readAirReading(0)).computedGpp).toBeCloseTo(105);
  });

  test('edited in metric leaves its other field’s stored value exact', async () => {
    await openEditors('metric');
    await typeSlowly(getAirEditor(0), 'inputValue', '45');
    expect(await readAirReading(0)).toMatchObject({ dryBulbF: 70, inputValue: 45 });
  });
});

describe('when storage is full', () => {
  beforeEach(async () => {
    services.repository.isStorageFull = true;
    await typeSlowly(getMoistureEditor(), 'value', '15.5');
  });

  test('the field keeps its value and the status is "failed"', () => {
    expect([getMoistureEditor().state.getState().values.value, getStatus()]).toEqual([15.5, 'failed']);
  });

  test('a row stays "failed" when another of its fields is rejected, so Retry is still offered', async () => {
    await typeSlowly(getAirEditor(0), 'dryBulbF', '75');
    getAirEditor(0).commitEdit();
    await typeSlowly(getAirEditor(0), 'inputValue', '450');
    expect(getAirEditor(0).getStatus()).toBe('failed');
  });

  test('the failure is reported once, not on every keystroke', () => {
    expect(reportFailure).toHaveBeenCalledTimes(1);
  });

  test('a changed visit time is kept for the retry', async () => {
    editors.getTimeEditor(RECORDS.visits[0]).replaceValues({ visitedAt: getAugustTimestamp(9) });
    await jest.runAllTimersAsync();
    services.repository.isStorageFull = false;
    await editors.autosaver.retryRows();
    expect((await services.readRecords()).visits[0].visitedAt).toBe(getAugustTimestamp(9));
  });

  test('a retry stores the value once there is space', async () => {
    services.repository.isStorageFull = false;
    await editors.autosaver.retryRows();
    expect([await readMoistureValue(), getStatus()]).toEqual([15.5, 'saved']);
  });
});
