import { PALETTES } from '@/constants/palette';

import { GRID_GAP } from './blocks';
import { FOOTER_HEIGHT, PAGE_MARGINS, type PageFormat } from './page-format';
import { CELL_PADDING } from './table';
import { TEXT_STYLES } from './text';

const colors = PALETTES.light;

const TEXT_RULES = Object.entries(TEXT_STYLES)
  .map(
    ([name, { fontSize, lineHeight, isBold, isMuted }]) =>
      `.${name} { font-size: ${fontSize}px; height: ${lineHeight}px; line-height: ${lineHeight}px;
      font-weight: ${isBold ? 700 : 400}; color: ${isMuted ? colors.muted : 'inherit'} }`,
  )
  .join('\n');

/** System fonts only: the phone's printer does not wait for an embedded font to load. */
export function createStylesheet({ width, height, contentWidth, contentHeight }: PageFormat): string {
  return `
    @page { margin: 0 }
    * { box-sizing: border-box; margin: 0 }
    body { font-family: Helvetica, Roboto, Arial, sans-serif; color: ${colors.text}; font-variant-ligatures: none;
      -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
    p { white-space: pre }
    svg, img { display: block; flex: none }
    .page { position: relative; width: ${width}px; height: ${height}px; overflow: hidden;
      padding: ${PAGE_MARGINS.top}px ${PAGE_MARGINS.side}px 0 }
    .page + .page { break-before: page }
    main { height: ${contentHeight}px }
    footer { position: absolute; bottom: ${PAGE_MARGINS.bottom}px; width: ${contentWidth}px; height: ${FOOTER_HEIGHT}px;
      padding-top: 8px; border-top: 1px solid ${colors.rule} }
    .columns, .row, .legend, .photo { display: flex }
    .columns > div, .row > div { flex: none }
    .columns > div + div { margin-left: ${GRID_GAP}px }
    .right { text-align: right }
    .aside { align-self: flex-end }
    .header-rule { height: 10px; border-bottom: 3px solid ${colors.header} }
    .row { border-top: 1px solid ${colors.rule} }
    .row > div { padding: ${CELL_PADDING}px }
    .head { background: ${colors.canvas}; border-color: ${colors.canvas} }
    .left-rule { border-left: 1px solid ${colors.rule} }
    .at-goal { background: ${colors.atGoalSoft}; color: ${colors.atGoal} }
    .tile { border: 1px solid ${colors.rule}; border-radius: 8px }
    .legend { align-items: center }
    .photo { align-items: center; justify-content: center; background: ${colors.canvas} }
    .signature-line { border-bottom: 1px solid ${colors.text} }
    ${TEXT_RULES}`;
}
