/** Photos linked to no room, the method, and lines for signatures. */
import type { Report } from '@/domain/report/report';
import { formatAltitudeNote } from '@/domain/units/air-properties';

import {
  arrangeColumns,
  type Block,
  createHeadingBlock,
  getGridColumnWidth,
  SECTION_SPACING,
  stackBoxes,
} from './blocks';
import type { Section } from './paginate';
import { createPhotoBlocks } from './photo-blocks';
import { layOutSectionHeaders } from './section-header';
import { type Box, layOutText } from './text';

const SIGNERS = ['Technician', 'Customer'];
const SIGNATURE_FIELDS = ['name', 'signature', 'date'];
const SIGNATURE_LINE: Box = { html: '<div class="signature-line" style="height:40px"></div>', height: 40 };

export function createClosingSection(report: Report, width: number): Section {
  const { log } = report;
  const sitePhotos = log.photos.filter((photo) => photo.roomId === null);
  const title = sitePhotos.length > 0 ? 'Photos, method and signatures' : 'Method and signatures';
  return {
    ...layOutSectionHeaders({ context: log.job.name, title }, width),
    blocks: [
      ...createPhotoBlocks(log, sitePhotos, 'Photos not linked to a room', width),
      createHeadingBlock('Method', width),
      ...listMethodNotes(report).map((note, index) => ({
        ...layOutText(note, 'body', width),
        spaceBefore: index === 0 ? 0 : 6,
      })),
      createHeadingBlock('Signatures', width),
      ...SIGNERS.map((signer) => createSignatureBlock(signer, width)),
    ],
  };
}

function listMethodNotes({ log, unitSystem }: Report): string[] {
  return [
    'Readings are as the crew entered them, at the local time of each visit. Meter readings are on each meter’s own scale and are never converted.',
    'Goals are the crew’s own, and are those current as of this report; a changed goal applies to every visit. A point is at goal when its latest reading is at or below its goal. Archived points keep their readings and are in no count.',
    `Air values are worked out from the dry bulb and one humidity reading, at the standard pressure for the job’s altitude (${formatAltitudeNote(log.job.altitudeFt, unitSystem)}), using the Hyland–Wexler saturation pressure over water.`,
    'Grain depression is the moisture in a room’s affected air minus that at its dehumidifier outlet. Differences are taken between the rounded values printed here.',
  ];
}

function createSignatureBlock(signer: string, width: number): Block {
  const columnWidth = getGridColumnWidth(SIGNATURE_FIELDS.length, width);
  const columns = SIGNATURE_FIELDS.map((field) => ({
    box: stackBoxes([
      SIGNATURE_LINE,
      layOutText(field === 'date' ? 'Date' : `${signer} ${field}`, 'note', columnWidth),
    ]),
    width: columnWidth,
  }));
  return { ...arrangeColumns(columns), spaceBefore: SECTION_SPACING / 2, keepsWithNext: true };
}
