import type {FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../styles/tokens';
import {joinLabels} from './accessibility';
import {AppText, Caption} from './AppText';
import {Card} from './Card';

export interface Figure {
  label: string;
  value: string;
  caption?: string;
}

interface FigureCardProps {
  figures: Figure[];
}

/** Figures side by side, or stacked when the text is large. */
export const FigureCard: FC<FigureCardProps> = ({figures}) => {
  const styles = useStyles();
  const hasColumns = useWindowDimensions().fontScale <= MAX_COMPACT_FONT_SCALE;
  return (
    <Card style={hasColumns ? styles.columns : layout.stack}>
      {figures.map(({label, value, caption}, index) => (
        <View
          key={label}
          accessible
          aria-label={joinLabels(label, value, caption)}
          style={
            hasColumns && [styles.column, index > 0 && styles.dividedColumn]
          }>
          <Caption centered>{label}</Caption>
          <AppText variant="headline" centered>
            {value}
          </AppText>
          {caption !== undefined && <Caption centered>{caption}</Caption>}
        </View>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  columns: {
    flexDirection: 'row',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  column: {flex: 1, paddingHorizontal: spacing.xs},
  dividedColumn: {borderLeftWidth: 1, borderColor: colors.border},
}));
