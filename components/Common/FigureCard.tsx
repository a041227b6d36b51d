import type {FC} from 'react';
import {View} from 'react-native';
import {layout, useIsLargeText} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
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
  const hasColumns = !useIsLargeText();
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
