import type {FC} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../../styles/theme';
import {radius, spacing} from '../../../styles/tokens';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export const PageIndicator: FC<PageIndicatorProps> = ({
  pageIndex,
  pageCount,
}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.indicator}>
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index <= pageIndex && styles.reachedSegment]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  indicator: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reachedSegment: {backgroundColor: colors.primary},
}));
