/** The real entry point and `device/`, with only Expo's native modules replaced. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import '@/index';
import { createPdfBytes, storeJob } from '@/test/support/fake-adapters';
import { flushAsyncWork, pressControls, SMALL_JOB, typeText } from '@/test/support/render-app';
import { NodeSqliteConnection, openNodeRepository } from '@/test/support/sqlite-connection';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const [[RootComponent]] = registerRootComponent.mock.calls;

let connection;

/** expo-sqlite's statement API over real SQLite. Like the library, finalizing a failed statement throws. */
function createExpoDatabase() {
  return {
    isInTransactionAsync: () => connection.isInTransaction(),
    async prepareAsync(sql) {
      let hasSucceeded = false;
      return {
        async executeForRawResultAsync(params) {
          const rows = await connection.executeSql(sql, params);
          hasSucceeded = true;
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (!hasSucceeded) throw new Error('Error finalizing statement');
        },
      };
    },
  };
}

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

beforeEach(async () => {
  jest.useFakeTimers();
  connection = new NodeSqliteConnection();
  await storeJob(await openNodeRepository(connection), { ...SMALL_JOB, photos: [] });
  openDatabaseAsync.mockResolvedValue(createExpoDatabase());
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  render(<RootComponent />);
  await flushAsyncWork();
  await pressControls('Jobs', 'Supply line');
});

test('a new visit is stored in SQLite', async () => {
  await pressControls('Add visit');
  expect(connection.dumpTables().visits).toHaveLength(3);
});

test('a full database is reported as full storage, not as a failed finalize', async () => {
  await pressControls('Visit 2');
  await connection.executeSql('PRAGMA max_page_count = 1');
  await typeText('Notes', '水'.repeat(4000));
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
});

test('the system’s date picker changes a visit’s date', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, new Date(2026, 7, 14)),
  );
  await pressControls('Visit 2');
  if (Platform.OS === 'android') await pressControls('Date');
  else fireEvent(screen.UNSAFE_getAllByType(DateTimePicker)[0], 'valueChange', {}, new Date(2026, 7, 14));
  await flushAsyncWork();
  expect(connection.dumpTables().visits[1].visited_at).toBe('2026-08-14T10:05:00.000-05:00');
});

test('a CSV is written to the cache and shared with its type', async () => {
  await pressControls('Export', 'CSV', 'Share CSV');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toContain('Kitchen,2026-08-10 10:05,North wall');
});

test('a PDF is printed at a fixed text zoom and shared under the job’s name', async () => {
  printToFileAsync.mockImplementation(async ({ html }) =>
    writeCacheFile('printed.pdf', await createPdfBytes(html.split('class="page"').length - 1)),
  );
  await pressControls('Export', 'Share PDF');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 612, height: 792, textZoom: 100 }),
  );
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/Supply-line-[\d-]+\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

describe('a portrait photo from the camera', () => {
  let context;
  beforeEach(async () => {
    const createImage = (width, height) => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async () => ({ uri: writeCacheFile('encoded.jpg', 'jpeg').uri, width, height }),
    });
    context = {
      release: jest.fn(),
      resize: jest.fn().mockReturnThis(),
      renderAsync: jest
        .fn()
        .mockResolvedValueOnce(createImage(3024, 4032))
        .mockResolvedValue(createImage(1536, 2048)),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    ImagePicker.launchCameraAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: writeCacheFile('picked.heic', 'heic').uri }],
    });
    await pressControls('Visit 2', 'Photo$', 'Take photo', 'Save photo');
  });

  test('is scaled on its long edge', () => {
    expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
  });

  test('is stored in the documents directory', async () => {
    const [photo] = connection.dumpTables().photos;
    expect(await new File(Paths.document, photo.file_uri).text()).toBe('jpeg');
  });

  test('leaves no copy in the cache', () => {
    expect(['picked.heic', 'encoded.jpg'].filter((name) => new File(Paths.cache, name).exists)).toEqual([]);
  });

  test('is deleted with its job', async () => {
    await pressControls('Back', 'Delete job', 'Delete job');
    expect(new Directory(Paths.document, 'photos').list()).toEqual([]);
  });
});
