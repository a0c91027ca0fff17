/** Seeded random jobs whose text is as long and as awkward as the editors allow. */
import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { MAX_CAPTION_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import { generateJob } from '@/dev/samples/generate-job';

const FRAGMENT_SETS = [
  ['W'],
  ['m', '@', '%', 'M '],
  ['Ærøskøbing ', 'crème ', 'ŒÜß', 'Ñandú '],
  ['<b>', '</div>', '&amp;', '"', "'", ' ', '=1+1'],
  ['Щ', 'Ж', 'ю ', '水', '💧'],
  ['il', '|', '!', ';', 'r', 'f ', 't'],
  ['NORTH WALL ', 'under the sink, ', '12×14 ', 'x\n'],
];

export function createRandomJob(seed: number) {
  let drawCount = 0;
  const draw = (arbitrary) =>
    fc.sample(arbitrary, { seed: seed * 100_000 + drawCount++, numRuns: 1, unbiased: true })[0];
  const drawInteger = (min, max) => draw(fc.integer({ min, max }));
  const drawOption = (...options) => draw(fc.constantFrom(...options));

  function drawNotes(length = MAX_NOTES_LENGTH) {
    const fragments = draw(
      fc.array(fc.constantFrom(...drawOption(...FRAGMENT_SETS)), { minLength: length, maxLength: length }),
    );
    return fragments.join('').slice(0, length).toWellFormed().trim();
  }
  const drawLine = (length = MAX_NAME_LENGTH) => drawNotes(length).replaceAll('\n', ' ');

  const records = generateJob({
    job: {
      id: 'random',
      name: drawLine(),
      customerRef: drawLine(),
      siteAddress: drawLine(MAX_CAPTION_LENGTH),
      metersUsed: drawLine(MAX_CAPTION_LENGTH),
      siteNotes: drawNotes(),
      lossDate: '2026-03-01',
      altitudeFt: drawOption(-1500, 15000),
    },
    zoneNames: [drawLine()],
    roomNames: range(drawInteger(1, 3)).map(() => drawLine()),
    pointCount: drawInteger(1, 10),
    visitDays: range(drawInteger(2, 20))
      .map((index) => (index === 0 ? 0 : drawInteger(1, 60)))
      .sort((a, b) => a - b),
    photoCount: drawInteger(1, 5),
  });
  return {
    settings: {
      unitSystem: seed % 2 === 0 ? 'imperial' : 'metric',
      companyName: drawLine(),
      contactLine: drawLine(),
    },
    records: {
      ...records,
      visits: records.visits.map((visit, index) => ({
        ...visit,
        technician: drawLine(),
        notes: index < 2 ? drawNotes() : null,
      })),
      points: records.points.map((point) => ({
        ...point,
        label: drawLine(),
        material: drawLine(),
        goalValue: drawOption(0, 12, 9998.125),
      })),
      photos: records.photos.map((photo) => ({ ...photo, caption: drawLine(MAX_CAPTION_LENGTH) })),
      moistureReadings: records.moistureReadings.map((reading) => ({
        ...reading,
        value: drawOption(null, reading.value, 8888.888),
      })),
      airReadings: records.airReadings.map((reading) => ({
        ...reading,
        ...drawOption(
          {},
          { inputValue: null },
          { dryBulbF: 150, inputValue: 100 },
          { dryBulbF: -60, inputKind: 'humRatio', inputValue: 0 },
        ),
      })),
      equipmentCounts: records.equipmentCounts.map((count) => ({
        ...count,
        airMovers: drawOption(null, 0, 999),
      })),
    },
  };
}
