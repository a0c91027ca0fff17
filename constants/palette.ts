/** The only definition of the app's colours. Tailwind, icons, charts and the report read it. */

const light = {
  header: '#0D2B45',
  headerControl: '#2A445B',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B4C6D6',
  tabIndicator: '#F5A524',
  canvas: '#F3F6FA',
  card: '#FFFFFF',
  field: '#F3F6FA',
  fieldOutline: '#7A8A9A',
  rule: '#DDE4EC',
  scrim: '#07131FA6',
  shadow: '#101C2814',
  text: '#101C28',
  muted: '#4F6070',
  action: '#0B5CA0',
  onAction: '#FFFFFF',
  actionSoft: '#E3EFFA',
  atGoal: '#0B6B4F',
  atGoalSoft: '#E1F4EC',
  aboveGoal: '#A33F00',
  aboveGoalSoft: '#FDEDE0',
  danger: '#B3261E',
  dangerSoft: '#FCEBEA',
  seriesBlue: '#0B5CA0',
  seriesOrange: '#B85400',
  seriesGreen: '#0B7A5A',
  seriesPurple: '#8A4FA8',
  seriesGray: '#5C6B7A',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  ...light,
  canvas: '#07131F',
  card: '#11263A',
  field: '#0A1B2B',
  fieldOutline: '#6B8298',
  rule: '#223A52',
  scrim: '#000000B3',
  text: '#EDF3F9',
  muted: '#A3B5C6',
  action: '#7CC0F8',
  onAction: '#06182A',
  actionSoft: '#16385A',
  atGoal: '#6FD9B0',
  atGoalSoft: '#0F3A30',
  aboveGoal: '#FFB680',
  aboveGoalSoft: '#43260F',
  danger: '#FFB4AB',
  dangerSoft: '#47191A',
  seriesBlue: '#7CC0F8',
  seriesOrange: '#FFB066',
  seriesGreen: '#6FD9B0',
  seriesPurple: '#D2A8EE',
  seriesGray: '#A3B5C6',
};

export const PALETTES = { light, dark };
export type ColorScheme = keyof typeof PALETTES;
