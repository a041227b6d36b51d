import type {Bounds} from './limits';

export const sumNumbers = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const clampNumber = (value: number, {min, max}: Bounds): number =>
  Math.min(max, Math.max(min, value));
