import { describeDimensions, describeStandings, getZoneName } from '@/domain/log/descriptions';
import { countPointStandings } from '@/domain/log/goals';
import type { Report } from '@/domain/report/report';
import type { Room } from '@/types/records';

import { createAirChartBlocks } from './air-chart';
import { createEquipmentBlocks } from './equipment-table';
import type { Section } from './paginate';
import { createPhotoBlocks } from './photo-blocks';
import { createRoomAirBlocks } from './room-air-table';
import { createMoistureBlocks } from './room-moisture';
import { layOutSectionHeaders } from './section-header';

export function createRoomSection(report: Report, room: Room, width: number): Section {
  const { log } = report;
  const points = log.getRoomPoints(room.id);
  const photos = log.photos.filter((photo) => photo.roomId === room.id);
  const headerText = {
    context: `${log.job.name} · ${getZoneName(log, room)}`,
    title: room.name,
    asideTitle: describeStandings(countPointStandings(report.historyLog, points)),
    asideDetail: describeDimensions(room, report.unitSystem),
  };
  return {
    ...layOutSectionHeaders(headerText, width),
    blocks: [
      ...createMoistureBlocks(report, points, width),
      ...createRoomAirBlocks(report, room, width),
      ...createEquipmentBlocks(report, [room], width),
      ...createAirChartBlocks(report, [room], width),
      ...createPhotoBlocks(log, photos, 'Photos', width),
    ],
  };
}
