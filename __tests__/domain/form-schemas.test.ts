import {
  createAltitudeFormSchema,
  createRoomFormSchema,
  photoFormSchema,
  pointFormSchema,
  zoneFormSchema,
} from '@/domain/input/form-schemas';

const POINT_TEXT = { label: 'Wall', material: 'Drywall', meterMode: 'pin', goalValue: '12' };

function getFirstMessage(schema, values) {
  return schema.safeParse(values).error?.issues[0].message;
}

test('text is trimmed, and blank optional text becomes null', () => {
  expect(zoneFormSchema.parse({ name: ' Attic ', notes: '  ' })).toEqual({ name: 'Attic', notes: null });
});

test.each([
  ['a blank name', zoneFormSchema, { name: ' ', notes: '' }, 'Enter a zone name'],
  [
    'a long name',
    zoneFormSchema,
    { name: 'x'.repeat(121), notes: '' },
    'Use at most 120 characters (this has 121)',
  ],
  [
    'long notes',
    zoneFormSchema,
    { name: 'x', notes: 'x'.repeat(4001) },
    'Use at most 4,000 characters (this has 4,001)',
  ],
  [
    'a long caption',
    photoFormSchema,
    { caption: 'x'.repeat(301), roomId: '', pointId: '' },
    'Use at most 300 characters (this has 301)',
  ],
  ['a blank goal', pointFormSchema, { ...POINT_TEXT, goalValue: '' }, 'Enter your goal for this point'],
  [
    'an ambiguous goal',
    pointFormSchema,
    { ...POINT_TEXT, goalValue: '1,200' },
    '1,200 is unclear: type 1200 or 1.2',
  ],
])('%s is rejected with its cause', (_name, schema, values, message) => {
  expect(getFirstMessage(schema, values)).toBe(message);
});

test('a goal of 0 is a goal', () => {
  expect(pointFormSchema.parse({ ...POINT_TEXT, goalValue: '0' }).goalValue).toBe(0);
});

test('saving an unedited altitude in metric keeps the stored feet', () => {
  expect(createAltitudeFormSchema(5280, 'metric').parse({ altitudeFt: '1609' })).toEqual({
    altitudeFt: 5280,
  });
});

test('room dimensions typed in meters are stored in feet', () => {
  const fields = createRoomFormSchema(undefined, 'metric').parse({
    name: 'Den',
    zoneId: '',
    lengthFt: '3,5',
    widthFt: '',
  });
  expect(fields).toMatchObject({ lengthFt: expect.closeTo(11.483, 3), widthFt: null });
});
