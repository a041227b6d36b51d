import type {FC, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {MascotTrigger} from '../../lib/Domain/entities';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Mascot} from './Mascot';

interface EmptyStateProps {
  icon: IconName;
  /** Replaces the icon. */
  mascot?: {trigger: MascotTrigger; isPaused: boolean};
  title: string;
  message: string;
  /** What the user can do next. */
  children?: ReactNode;
}

export const EmptyState: FC<EmptyStateProps> = ({
  icon,
  mascot,
  title,
  message,
  children,
}) => {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const size = mascot ? Math.min(250, height * 0.28) : 104;
  return (
    <View style={styles.container}>
      <View style={[layout.center, styles.circle, {width: size, height: size}]}>
        {mascot ? (
          <Mascot {...mascot} size={size * 0.9} />
        ) : (
          <Icon name={icon} size={44} />
        )}
      </View>
      <View style={layout.tightStack}>
        <AppText variant="title" color="heading" role="heading" centered>
          {title}
        </AppText>
        <AppText color="textSecondary" centered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.xl,
  },
  circle: {
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  message: {paddingHorizontal: spacing.sm},
}));
