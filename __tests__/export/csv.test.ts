import Papa from 'papaparse';

import { generateCsvChunks } from '@/domain/report/csv';
import { buildJob, buildTestReport } from '@/test/support/job-builder';

function writeCsv(jobOptions, reportOptions) {
  return [...generateCsvChunks(buildTestReport(buildJob(jobOptions), reportOptions))].join('');
}

function readSections(jobOptions, reportOptions) {
  const [moisture, air, equipment] = writeCsv(jobOptions, reportOptions)
    .split('\r\n\r\n')
    .map((text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data);
  return { moisture, air, equipment };
}

test('the file starts with a BOM and the moisture header, and uses CRLF', () => {
  expect(
    writeCsv({ days: [12], points: [{ values: [15] }] })
      .split('\r\n')
      .slice(0, 3),
  ).toEqual([
    '\ufeffjob,zone,room,visit date,point,material,goal,value,atGoal',
    'Supply line,Main floor,Room 0,2026-08-12 10:05,Point 0,Drywall,12,15,false',
    '',
  ]);
});

test('there is one row per point per visit, empty where the point was not read', () => {
  const { moisture } = readSections({ points: [{ values: [0, null] }, { values: [undefined, 15] }] });
  expect(moisture.map((row) => [row.point, row.value, row.atGoal])).toEqual([
    ['Point 0', '0', 'true'],
    ['Point 1', '', ''],
    ['Point 0', '', ''],
    ['Point 1', '15', 'false'],
  ]);
});

test('only the chosen visits are written', () => {
  const rows = Object.values(
    readSections({ points: [{ values: [20, 15] }] }, { visitIds: ['visit1'] }),
  ).flat();
  expect(new Set(rows.map((row) => row['visit date']))).toEqual(new Set(['2026-08-11 10:05']));
});

test('an air row has what was typed, the derived values and the altitude', () => {
  expect(readSections({ outside: [[70, 50]] }).air[0]).toEqual({
    job: 'Supply line',
    zone: '',
    room: '',
    'visit date': '2026-08-10 10:05',
    location: 'Outside',
    'dry bulb (°F)': '70',
    input: 'Relative humidity',
    'input value': '50',
    'input unit': '%',
    'relative humidity (%)': '50',
    'humidity ratio (GPP)': '54.5',
    'dew point (°F)': '50.5',
    'wet bulb (°F)': '58.4',
    'vapor pressure (inHg)': '0.37',
    'enthalpy (Btu/lb)': '25.3',
    'specific volume (ft³/lb)': '13.52',
    'vapor pressure deficit (inHg)': '0.37',
    'grain depression (GPP)': '',
    'altitude (ft)': '0',
  });
});

test('metric converts air and leaves meter readings alone', () => {
  const { air, moisture } = readSections(
    { outside: [[70, 50]], points: [{ values: [20] }] },
    { settings: { unitSystem: 'metric' } },
  );
  expect(air[0]).toMatchObject({
    'dry bulb (°C)': '21.1',
    'humidity ratio (g/kg)': '7.78',
    'enthalpy (kJ/kg)': '41',
  });
  expect(moisture[0]).toMatchObject({ goal: '12', value: '20' });
});

test('grain depression is on the outlet row', () => {
  const { air } = readSections({ days: [10], rooms: [{ affected: [[78, 74]], outlet: [[98, 24]] }] });
  expect(air.at(-1)).toMatchObject({ location: 'Dehumidifier outlet', 'grain depression (GPP)': '42.2' });
});

test('frozen air keeps its typed numbers, as numbers, with no derived values', () => {
  expect(readSections({ outside: [[-4, 63]] }).air[0]).toMatchObject({
    'dry bulb (°F)': '-4',
    'input value': '63',
    'humidity ratio (GPP)': '',
  });
});

test('a blank equipment count differs from 0', () => {
  expect(
    readSections({ rooms: [{ airMovers: [0, null] }] }).equipment.map((row) => row['air movers']),
  ).toEqual(['0', '']);
});

test.each(['=SUM(A1)', '+1', '-2+3', '@cmd', '=1\n+2'])('the label %p cannot run as a formula', (label) => {
  expect(readSections({ points: [{ label, values: [1] }] }).moisture[0].point).toBe(`'${label}`);
});

test.each(['Wall, "north"', 'Küche 水 💧', 'a;b'])('the label %p survives a round trip', (label) => {
  expect(readSections({ points: [{ label, values: [1] }] }).moisture[0].point).toBe(label);
});
