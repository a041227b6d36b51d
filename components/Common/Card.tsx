import {
  Children,
  Fragment,
  isValidElement,
  type FC,
  type PropsWithChildren,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';

export const Card: FC<ViewProps> = ({style, ...viewProps}) => {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
};

export const Divider: FC = () => {
  const styles = useStyles();
  return <View style={styles.divider} />;
};

/** A card with a divider between each two children. */
export const CardList: FC<PropsWithChildren> = ({children}) => {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  list: {paddingVertical: 0},
  divider: {height: 1, backgroundColor: colors.border},
}));
