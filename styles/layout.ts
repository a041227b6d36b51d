import {StyleSheet, useWindowDimensions} from 'react-native';
import {MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, spacing} from './tokens';

const MIN_REGULAR_WIDTH = 350;

export const useIsNarrowScreen = (): boolean =>
  useWindowDimensions().width < MIN_REGULAR_WIDTH;

/** Returns the system text size as a factor, up to the size that the app follows. */
export const useFontScale = (): number =>
  Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

export const useIsLargeText = (): boolean =>
  useFontScale() > MAX_COMPACT_FONT_SCALE;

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
