export { compute } from './engine';
export type { Condition } from './types';
