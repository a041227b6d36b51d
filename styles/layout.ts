import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from './tokens';

const MIN_REGULAR_WIDTH = 350;

export const useIsNarrowScreen = (): boolean =>
  useWindowDimensions().width < MIN_REGULAR_WIDTH;

/** Arrangements that many components have in common. */
export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  center: {alignItems: 'center', justifyContent: 'center'},
  stack: {gap: spacing.md},
  tightStack: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  tightRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  /** A label at the start and a value at the end, on two lines when they need it. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
