import { compact } from 'es-toolkit';

import { arrangeColumns, GRID_GAP, stackBoxes } from './blocks';
import type { Section } from './paginate';
import { type Box, layOutText, wrapText } from './text';

const ASIDE_WIDTH = 230;
const RULE: Box = { html: '<div class="header-rule"></div>', height: 10 };

interface HeaderText {
  context: string;
  title: string;
  asideTitle?: string | null;
  asideDetail?: string | null;
}

export function layOutSectionHeaders(
  { context, title, asideTitle, asideDetail }: HeaderText,
  width: number,
): Omit<Section, 'blocks'> {
  const mainWidth = width - ASIDE_WIDTH - GRID_GAP;
  const titleStyle = wrapText(title, 'title', mainWidth).length <= 2 ? 'title' : 'heading';
  const main = stackBoxes([layOutText(context, 'note', mainWidth), layOutText(title, titleStyle, mainWidth)]);
  const aside = stackBoxes(
    compact([
      asideTitle && layOutText(asideTitle, 'strong', ASIDE_WIDTH),
      asideDetail && layOutText(asideDetail, 'note', ASIDE_WIDTH),
    ]),
  );
  return {
    header: stackBoxes([
      arrangeColumns([
        { box: main, width: mainWidth },
        { box: aside, width: ASIDE_WIDTH, className: 'right aside' },
      ]),
      RULE,
    ]),
    continuationHeader: stackBoxes([layOutText(`${title} (continued)`, 'heading', width), RULE]),
  };
}
