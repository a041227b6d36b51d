import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {Bounds} from '../../lib/Domain/limits';
import {clampNumber} from '../../lib/Domain/numbers';
import {layout} from '../../styles/layout';
import {joinLabels} from '../Common/accessibility';
import {AppText} from '../Common/AppText';
import {Stepper} from '../Common/Stepper';
import {Touchable} from '../Common/Touchable';
import {useFormatters} from '../Hooks/useFormatters';
import {useModal} from '../Hooks/useOverlays';
import {DurationDialog} from '../Modals/DurationDialog';

export type UpdateMinutes = (minutes: number) => number;

interface DurationStepperProps {
  label: string;
  minutes: number;
  bounds: Bounds;
  incrementMinutes?: number;
  /** Receives a function, so that taps during a slow write all count. */
  onChange: (updateMinutes: UpdateMinutes) => void;
}

/** Tapping the value opens a dialog for typing it. */
export const DurationStepper: FC<DurationStepperProps> = ({
  label,
  minutes,
  bounds,
  incrementMinutes = 30,
  onChange,
}) => {
  const {formatDuration} = useFormatters();
  const showModal = useModal();

  const stepMinutes = (direction: 1 | -1): void =>
    onChange(currentMinutes => {
      const roundCount = direction === 1 ? Math.floor : Math.ceil;
      const incrementCount =
        roundCount(currentMinutes / incrementMinutes) + direction;
      return clampNumber(incrementCount * incrementMinutes, bounds);
    });

  const openDialog = async (): Promise<void> => {
    const typedMinutes = await showModal<number>(close => (
      <DurationDialog
        title={label}
        initialMinutes={minutes}
        bounds={bounds}
        onClose={close}
      />
    ));
    if (typedMinutes !== null) {
      onChange(() => typedMinutes);
    }
  };

  return (
    <Stepper label={label} value={minutes} bounds={bounds} onStep={stepMinutes}>
      <Touchable
        label={joinLabels(label, formatDuration(minutes))}
        onPress={openDialog}
        style={[layout.center, styles.value]}>
        <AppText variant="bodyBold">{formatDuration(minutes)}</AppText>
      </Touchable>
    </Stepper>
  );
};

const styles = StyleSheet.create({
  // Wide enough for the usual values, so that the buttons do not move.
  value: {minWidth: 54},
});
