import {useIsFocused} from '@react-navigation/native';
import type {FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {MascotTrigger} from '../../lib/Domain/entities';
import {layout, useIsLargeText} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Mascot} from '../Common/Mascot';

interface MascotCardProps {
  trigger: MascotTrigger;
  message: string;
}

export const MascotCard: FC<MascotCardProps> = ({trigger, message}) => {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const isFocused = useIsFocused();
  const {width} = useWindowDimensions();
  return (
    <View style={[styles.card, isStacked && styles.stackedCard]}>
      <Mascot
        trigger={trigger}
        size={Math.min(114, width * 0.29)}
        isPaused={!isFocused}
      />
      <View style={[styles.bubble, !isStacked && layout.fill]}>
        <AppText variant="bodyBold" testID="mascot-message">
          {message}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  stackedCard: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingLeft: spacing.lg,
  },
  bubble: {
    marginVertical: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
