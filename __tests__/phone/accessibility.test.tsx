/** The native accessibility props and announcements, as VoiceOver and TalkBack receive them. */
import { fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getControl, pressControls, renderApp, typeText } from '@/test/support/render-app';

const JOB = ['Jobs', 'Supply line'];
const ROOM_VISIT = [...JOB, 'Visit 2', 'Kitchen'];

const SCREENS = {
  Calculator: [],
  Compare: ['Compare'],
  Settings: ['Settings'],
  Jobs: ['Jobs'],
  Job: JOB,
  'Job editor': [...JOB, 'Edit job'],
  'Zone editor': [...JOB, 'Edit zone'],
  'Room editor': [...JOB, 'Kitchen'],
  'Point sheet': [...JOB, 'Kitchen', 'Edit point'],
  'Completion sheet': [...JOB, 'Mark complete'],
  'Visit site tab': [...JOB, 'Visit 2'],
  'Visit room tab': ROOM_VISIT,
  'New photo sheet': [...ROOM_VISIT, 'Photo$', 'Take photo'],
  'Photo viewer': [...JOB, 'Photos', 'View photo'],
  'Air trends': [...JOB, 'Trends'],
  'Material trends': [...JOB, 'Trends', 'Materials'],
  'Trends overview': [...JOB, 'Trends', 'Overview'],
  Export: [...JOB, 'Export', 'Choose visits'],
};

const REQUIRED_STATES = { radio: 'checked', checkbox: 'checked', tab: 'selected' };

function findHostElements(matchesProps) {
  return screen.UNSAFE_root.findAll(
    (element) => typeof element.type === 'string' && matchesProps(element.props, element.type),
  );
}

function hasRoleNameAndState({ type, props }) {
  const requiredState = REQUIRED_STATES[props.role];
  return (
    (type === 'TextInput' || props.role !== undefined) &&
    Boolean(props.accessibilityLabel ?? props['aria-label']) &&
    (requiredState === undefined || typeof props.accessibilityState[requiredState] === 'boolean')
  );
}

test.each(Object.entries(SCREENS))(
  '%s has a heading, and each control has a role, a name and its state',
  async (_name, path) => {
    await renderApp();
    await pressControls(...path);
    const controls = findHostElements((props, type) => type === 'TextInput' || props.onClick !== undefined);
    expect(screen.getAllByRole('heading')).not.toEqual([]);
    expect(controls.length).toBeGreaterThan(3);
    expect(
      controls.filter((control) => !hasRoleNameAndState(control)).map((control) => control.props.className),
    ).toEqual([]);
  },
);

// A browser renders such text, and a phone reports an error.
test.each(Object.entries(SCREENS))('%s has no text outside a Text element', async (_name, path) => {
  await renderApp();
  await pressControls(...path);
  const viewChildren = findHostElements((_props, type) => type === 'View').flatMap((view) => view.children);
  expect(viewChildren.filter((child) => typeof child === 'string')).toEqual([]);
});

describe('announcements', () => {
  test('the GPP is spoken once, in full, when typing pauses', async () => {
    const { screenReader } = await renderApp();
    await typeText('Dry bulb', '70');
    fireEvent.changeText(getControl('Relative humidity, percent'), '5');
    await typeText('Relative humidity, percent', '50');
    expect(screenReader.announceMessage.mock.calls).toEqual([['54.5 grains per pound']]);
  });

  test('an input error is spoken', async () => {
    const { screenReader } = await renderApp();
    await typeText('Dry bulb', '200');
    expect(screenReader.announceMessage).toHaveBeenCalledWith(
      'Dry bulb must be 32 to 150 degrees Fahrenheit',
    );
  });

  test('a changed badge is spoken', async () => {
    const { screenReader } = await renderApp();
    await pressControls(...ROOM_VISIT);
    await typeText('North wall, reading', '11');
    expect(screenReader.announceMessage).toHaveBeenCalledWith('At goal');
  });

  test('a toast is spoken', async () => {
    const { screenReader, repository } = await renderApp();
    repository.isStorageFull = true;
    await pressControls('Settings', 'Metric');
    expect(screenReader.announceMessage).toHaveBeenCalledWith(
      expect.stringContaining('Setting not saved. Storage is full.'),
    );
  });
});

test('a sheet holds screen-reader focus', async () => {
  await renderApp();
  await pressControls('Enthalpy');
  const [modal] = findHostElements((_props, type) => type === 'Modal');
  expect(modal.findAllByProps({ accessibilityViewIsModal: true })).not.toEqual([]);
});

test('a closed sheet gives focus back to the control that opened it', async () => {
  const { screenReader } = await renderApp();
  await pressControls('Enthalpy', 'Done');
  expect(screenReader.focusView.mock.lastCall[0].props.accessibilityLabel).toMatch(/^Enthalpy/);
});

test('a screen reader can step through a chart’s visits', async () => {
  await renderApp();
  await pressControls(...JOB, 'Trends');
  fireEvent(getControl('Grains per pound chart'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(getControl('Grains per pound chart')).toHaveAccessibilityValue({
    text: /^Visit 1 .* Affected, 106.7 grains per pound/,
  });
});

test('screens do not animate when the system asks for reduced motion', async () => {
  useReducedMotion.mockReturnValue(true);
  await renderApp();
  await pressControls('Compare');
  const animations = findHostElements((props) => 'stackAnimation' in props).map(
    (element) => element.props.stackAnimation,
  );
  useReducedMotion.mockReturnValue(false);
  expect(animations).toEqual(['none', 'none']);
});
