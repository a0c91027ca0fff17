import { PDFDocument } from '@cantoo/pdf-lib';

import { planJobInsert } from '@/dev/samples/import-job';
import { openServices } from '@/services/container';
import type { Repository } from '@/services/ports/repository';
import type { JobRecords } from '@/types/records';

import { InMemoryRepository } from './in-memory-repository';

export async function createPdfBytes(pageCount: number, { isBlank = false } = {}) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) {
    const page = pdf.addPage();
    if (!isBlank) page.drawText('Page');
  }
  return pdf.save();
}

/** Adapters whose device functions are Jest mocks that succeed by default. */
export function createFakeAdapters(repository: Repository) {
  let lastId = 0;
  return {
    openRepository: jest.fn(async () => repository),
    createId: () => `id${++lastId}`,
    getFontScale: () => 1,
    playSelectionHaptic: jest.fn(),
    screenReader: { announceMessage: jest.fn(), focusView: jest.fn() },
    photoPicker: {
      isCameraDenied: jest.fn().mockResolvedValue(false),
      pickImage: jest
        .fn()
        .mockResolvedValue({ status: 'picked', image: { uri: 'file:///cache/picked.heic', takenAt: null } }),
      recoverImage: jest.fn().mockResolvedValue(null),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    imageEncoder: {
      encodeToFile: jest
        .fn()
        .mockResolvedValue({ uri: 'file:///cache/encoded.jpg', widthPx: 2048, heightPx: 1536 }),
      encodeToBase64: jest.fn().mockResolvedValue('AAAA'),
      deleteTemporaryFile: jest.fn(),
    },
    printer: { printToPdf: jest.fn((html: string) => createPdfBytes(html.split('class="page"').length - 1)) },
    fileSharer: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteExportedFiles: jest.fn().mockResolvedValue(undefined),
    },
    DateTimeInput: ({ children }) => children,
  };
}

export async function storeJob(repository: Repository, records: JobRecords) {
  await repository.applyChanges(planJobInsert(records));
  for (const photo of records.photos)
    await repository.photoFiles.saveFile('file:///source.jpg', photo.fileUri);
}

/** Services over `repository`, which already holds `records`. */
export async function openTestServices(
  records: JobRecords,
  repository: Repository = new InMemoryRepository(),
) {
  await storeJob(repository, records);
  const adapters = createFakeAdapters(repository);
  return {
    ...(await openServices(adapters)),
    ...adapters,
    readRecords: () => repository.readJobRecords(records.job.id),
  };
}
