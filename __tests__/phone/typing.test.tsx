import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildPsychrometricChart } from '@/domain/charts/psychrometric-chart';
import { buildTrendChart } from '@/domain/charts/trend-chart';
import { useFieldFocus } from '@/hooks/use-field-focus';
import { getControl, pressControls, renderApp, typeText } from '@/test/support/render-app';

function mockSpyOnExport(modulePath, exportName) {
  const actual = jest.requireActual(modulePath);
  return { ...actual, [exportName]: jest.fn(actual[exportName]) };
}
jest.mock('@/domain/charts/psychrometric-chart', () =>
  mockSpyOnExport('@/domain/charts/psychrometric-chart', 'buildPsychrometricChart'),
);
jest.mock('@/domain/charts/trend-chart', () =>
  mockSpyOnExport('@/domain/charts/trend-chart', 'buildTrendChart'),
);
jest.mock('@/hooks/use-field-focus', () => mockSpyOnExport('@/hooks/use-field-focus', 'useFieldFocus'));

beforeEach(() => jest.clearAllMocks());

function layOutChart(nameStart) {
  fireEvent(getControl(nameStart), 'layout', { nativeEvent: { layout: { width: 330 } } });
}

describe('with the keyboard up', () => {
  beforeEach(async () => {
    useKeyboardState.mockImplementation((select) => select({ isVisible: true }));
    await renderApp();
  });

  test('Next focuses the following field', async () => {
    fireEvent(getControl('Dry bulb'), 'focus');
    await pressControls('Next');
    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(
      'Relative humidity, percent',
    );
  });

  test('the last field offers Done and no Next', () => {
    fireEvent(getControl('Relative humidity, percent'), 'focus');
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  test('a sheet, which covers the bar, offers Done itself', async () => {
    await pressControls('Sea level');
    expect(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('the GPP shows above the keyboard', async () => {
    await typeText('Dry bulb', '70');
    fireEvent(getControl('Relative humidity, percent'), 'focus');
    await typeText('Relative humidity, percent', '50');
    expect(screen.getByText('54.5 GPP')).toBeOnTheScreen();
  });
});

test('typing does not rebuild the psychrometric curves', async () => {
  await renderApp();
  layOutChart('Psychrometric chart');
  await typeText('Dry bulb', '70');
  await typeText('Relative humidity, percent', '5');
  await typeText('Relative humidity, percent', '50');
  expect(buildPsychrometricChart).toHaveBeenCalledTimes(1);
});

test('choosing a visit does not rebuild the trend lines', async () => {
  await renderApp();
  await pressControls('Jobs', 'Supply line', 'Trends');
  layOutChart('Grains per pound chart');
  fireEvent(getControl('Grains per pound chart'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(buildTrendChart).toHaveBeenCalledTimes(1);
});

test('typing and saving a reading re-renders no other field', async () => {
  await renderApp();
  await pressControls('Jobs', 'Supply line', 'Visit 2', 'Kitchen');
  useFieldFocus.mockClear();
  await typeText('North wall, reading', '11');
  expect(new Set(useFieldFocus.mock.calls.map(([props]) => props.label))).toEqual(new Set(['North wall']));
});

test('a focused field never selects its text again, which would drop the digits typed so far', async () => {
  await renderApp();
  fireEvent(getControl('Dry bulb'), 'focus');
  await typeText('Dry bulb', '7');
  expect(getControl('Dry bulb')).toHaveProp('selectTextOnFocus', false);
});
