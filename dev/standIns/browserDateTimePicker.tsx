import type {CSSProperties, FC} from 'react';
import type {
  DateTimePicker,
  PickerControlProps,
} from '../../lib/Interfaces/DateTimePicker';
import {
  fontFamily,
  lightColors,
  radius,
  spacing,
  typography,
} from '../../styles/tokens';

const INPUT_STYLE: CSSProperties = {
  margin: spacing.lg,
  padding: spacing.md,
  border: `2px solid ${lightColors.controlTrack}`,
  borderRadius: radius.control,
  background: 'none',
  fontFamily: fontFamily.bold,
  fontSize: typography.title.fontSize,
};

const InputControl: FC<PickerControlProps> = ({
  request,
  accessibilityLabel,
  onChange,
}) => (
  <input
    aria-label={accessibilityLabel}
    type={request.mode}
    required
    defaultValue={request.value}
    {...(request.mode === 'date' && {
      min: request.minimumDate,
      max: request.maximumDate,
    })}
    // A phone's picker cannot produce an incomplete or out-of-range value.
    onChange={({target}) => target.validity.valid && onChange(target.value)}
    style={INPUT_STYLE}
  />
);

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Control: InputControl,
};
