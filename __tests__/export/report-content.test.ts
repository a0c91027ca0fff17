import { unescape } from 'es-toolkit';

import { createFileName } from '@/domain/report/file-name';
import { listGaps } from '@/domain/report/gaps';
import { layOutPages, renderDocument, renderPage } from '@/domain/report/pdf/document';
import { buildJob, buildTestReport, getAugustTimestamp } from '@/test/support/job-builder';

async function renderPagesHtml(jobOptions, reportOptions) {
  const report = buildTestReport(buildJob(jobOptions), reportOptions);
  const pages = await layOutPages(report, async () => {});
  return pages.map((_page, index) => renderPage(report, pages, index, new Map()));
}

async function readPageTexts(jobOptions, reportOptions) {
  return (await renderPagesHtml(jobOptions, reportOptions)).map((html) =>
    unescape(html.replace(/(<[^>]*>)+/g, ' ')).trim(),
  );
}

describe('a report of chosen visits', () => {
  const job = {
    days: [10, 11, 12, 15, 16],
    rooms: [{ airMovers: [4, null, 3, 2, 2] }],
    points: [{ values: [30, 25, 20, 15, 10] }],
  };
  let summary;
  beforeAll(async () => {
    [summary] = await readPageTexts(job, { visitIds: ['visit0', 'visit3'] });
  });

  test('says how many are included', () =>
    expect(summary).toContain('Visits included 2 of 5, Aug 10 to Aug 15'));
  test('gives standings as of the last of them', () => expect(summary).toContain('0 of 1 points at goal'));
  test('counts unit-days over every visit between them', () =>
    expect(summary).toContain('Air movers 4 — 3 2 17'));
  test('does not call an excluded visit’s day missed', () =>
    expect(summary).toContain('Days without a visit Aug 13 to Aug 14 '));
});

test('a point archived after the last chosen visit still counts in that report', async () => {
  const job = {
    days: [10, 11, 12],
    points: [{ values: [30, 25], archived: true, archivedAt: getAugustTimestamp(12) }],
  };
  const [summary] = await readPageTexts(job, { visitIds: ['visit0', 'visit1'] });
  expect(summary).toContain('0 of 1 points at goal 1 above goal');
});

test('each room starts on the page that the summary gives', async () => {
  const points = Array.from({ length: 40 }, () => ({ values: [20, 10] }));
  const pages = await readPageTexts({ rooms: [{ name: 'Kitchen' }, { name: 'Hall' }], points });
  const hallPageNumber = Number(/Hall Main floor — 0 of 0 (\d+)/.exec(pages[0])[1]);
  expect(hallPageNumber).toBeGreaterThan(4);
  expect(pages[hallPageNumber - 1]).toMatch(/^Supply line · Main floor Hall /);
});

test('a table that continues repeats its header', async () => {
  const pages = await readPageTexts({ points: Array.from({ length: 60 }, () => ({ values: [20, 10] })) });
  expect(pages[3]).toMatch(
    /^Room 0 \(continued\) Point Material, meter Goal Aug 10 Aug 11 Status Point \d+ /,
  );
});

test.each([
  [
    'when the user completed the job',
    { job: { status: 'complete', completedAt: getAugustTimestamp(14) } },
    'Marked complete by the crew Aug 14, 2026, 10:05 AM',
  ],
  ['frozen air as typed, with no derived values', { outside: [[12, 70]] }, '12.0 / 70.0 — —'],
  ['the dew point typed for frozen air', { outside: [[12, -3, 'dewPoint']] }, '12.0 / — (dew point −3.0)'],
  [
    'the date on which a point was archived',
    { points: [{ values: [30], archived: true, archivedAt: getAugustTimestamp(11) }] },
    '30 n/a Archived Aug 11',
  ],
  [
    'times for two visits on one day',
    { days: [10, 10], points: [{ values: [20, 10] }] },
    'Goal Aug 10 10:05 AM Aug 10 10:05 AM Status',
  ],
  [
    'a note on a mean that lacks a room',
    { rooms: [{ affected: [[80, 60]] }, {}] },
    'A hollow marker is a mean that lacks at least one room.',
  ],
  [
    'a placeholder for a missing photo',
    { points: [{ values: [] }], photos: [{ caption: 'Wall', roomId: 'room0', pointId: 'point0' }] },
    'Photo file missing Wall Aug 20, 2026, 11:20 AM · Point 0',
  ],
])('the report prints %s', async (_name, jobOptions, expectedText) => {
  expect((await readPageTexts(jobOptions)).join(' ')).toContain(expectedText);
});

test('users’ text is escaped everywhere', async () => {
  const text = '<x-y>';
  const pagesHtml = await renderPagesHtml(
    {
      job: { name: text, customerRef: text, siteAddress: text, metersUsed: text, siteNotes: text },
      visits: [{ technician: text, notes: text }],
      rooms: [{ name: text }],
      points: [{ label: text, material: text, values: [1] }],
      photos: [{ caption: text }],
    },
    { settings: { companyName: text, contactLine: text } },
  );
  expect(pagesHtml.join('')).toContain('&lt;x-y&gt;');
  expect(pagesHtml.join('')).not.toContain(text);
});

test('the HTML refers to nothing outside itself', async () => {
  const html = renderDocument(
    buildTestReport(buildJob()),
    await renderPagesHtml({ outside: [[70, 50]], points: [{ values: [1] }] }),
  );
  expect(html).not.toMatch(/https?:|url\(|@import|href=|<link|<script/);
});

describe('gaps', () => {
  const findGap = (jobOptions, titlePattern) =>
    listGaps(buildTestReport(buildJob(jobOptions))).find((gap) => titlePattern.test(gap.title));

  test.each([
    [9, 'Aug 9, 2026 is before the loss date, Aug 10, 2026'],
    [21, 'Aug 21, 2026 is in the future'],
    [20, undefined],
  ])('question a visit on August %d with %p', (day, detail) => {
    expect(findGap({ days: [day] }, /^Check the date/)?.detail).toBe(detail);
  });

  test('include a missed day', () => {
    expect(findGap({ days: [10, 12] }, /^No visit/)).toMatchObject({
      title: 'No visit: Aug 11',
      target: { missedDate: '2026-08-11' },
    });
  });

  test('count blanks only for points that belonged to the visit, and lead to their room', () => {
    const job = {
      rooms: [{ affected: [[80, 60]], outlet: [[95, 20]] }],
      points: [{ values: [null, 5] }, { values: [undefined, 5] }],
    };
    expect(findGap(job, /^Room 0, visit 1/)).toMatchObject({
      detail: 'Blank: 1 moisture reading, 3 equipment counts',
      target: { visitId: 'visit0', roomId: 'room0' },
    });
  });

  test.each([
    [[4, null], true],
    [[0, null], false],
    [[4, 0], false],
  ])('point out equipment counts of %j as unfinished: %p', (airMovers, expected) => {
    expect(findGap({ rooms: [{ airMovers }] }, /latest equipment count is blank/) !== undefined).toBe(
      expected,
    );
  });
});

test.each([
  ['Kitchen supply line', 'Kitchen-supply-line'],
  ['../O’Neil: a/b #2 100%', 'ONeil-a-b-2-100'],
  ['Küche 水', 'Küche-水'],
  ['???', 'Job'],
  ['水'.repeat(120), '水'.repeat(50)],
])('the file for %p is named after the job and the date', (name, expectedStem) => {
  expect(createFileName(buildTestReport(buildJob({ job: { name } })), 'pdf')).toBe(
    `${expectedStem}-2026-08-20.pdf`,
  );
});
