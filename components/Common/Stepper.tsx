import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Bounds} from '../../lib/Domain/limits';
import {createThemedStyles} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {IconButton} from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  bounds: Bounds;
  onStep: (direction: 1 | -1) => void;
  /** Shows the value between the two buttons. */
  children: ReactNode;
}

export const Stepper: FC<StepperProps> = ({
  label,
  value,
  bounds,
  onStep,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="subtract"
        iconSize={13}
        label={t('common.decrease', {label})}
        disabled={value <= bounds.min}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="add"
        iconSize={13}
        label={t('common.increase', {label})}
        disabled={value >= bounds.max}
        onPress={() => onStep(1)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
