import {Children, type FC, type ReactNode} from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {Touchable} from './Touchable';

const TILE_GAP = 10;

interface TileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const Tile: FC<TileProps> = ({isSelected, style, ...touchableProps}) => {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
    />
  );
};

interface TileGridProps {
  label: string;
  maxColumnCount: number;
  /** At the default text size; larger text gives fewer columns. */
  minTileWidth: number;
  children: ReactNode;
}

export const TileGrid: FC<TileGridProps> = ({
  label,
  maxColumnCount,
  minTileWidth,
  children,
}) => {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - 2 * spacing.xl + TILE_GAP) / (minTileWidth * fontScale + TILE_GAP),
  );
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  // Rounding down keeps float error from wrapping the last column.
  const cellWidth = `${Math.floor(10000 / columnCount) / 100}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Children.map(children, tile => (
        <View style={[styles.cell, {width: cellWidth}]}>{tile}</View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2},
  cell: {padding: TILE_GAP / 2},
  tile: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
