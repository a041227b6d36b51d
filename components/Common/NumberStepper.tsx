import {useState, type FC} from 'react';
import {TextInput} from 'react-native';
import type {Bounds} from '../../lib/Domain/limits';
import {clampNumber} from '../../lib/Domain/numbers';
import {parseTypedNumber} from '../../lib/Domain/text';
import {validateInteger} from '../../lib/Domain/validation';
import {useFontScale} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {
  fontFamily,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  typography,
} from '../../styles/tokens';
import {AppText} from './AppText';
import {Stepper} from './Stepper';

const DIGIT_WIDTH = 12;

interface NumberStepperProps {
  label: string;
  value: number;
  bounds: Bounds;
  unit?: string;
  /** A typed value can be NaN or out of bounds; the form validates it. */
  onChange: (value: number) => void;
}

export const NumberStepper: FC<NumberStepperProps> = ({
  label,
  value,
  bounds,
  unit,
  onChange,
}) => {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [typedText, setTypedText] = useState('');
  // The typed text stays on screen for as long as it stands for `value`.
  const text = Object.is(parseTypedNumber(typedText), value)
    ? typedText
    : String(value);
  const width = String(bounds.max).length * DIGIT_WIDTH * fontScale;

  return (
    <Stepper
      label={label}
      value={value}
      bounds={bounds}
      onStep={direction =>
        onChange(clampNumber(Math.round(value || 0) + direction, bounds))
      }>
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={nextText => {
          setTypedText(nextText);
          onChange(parseTypedNumber(nextText));
        }}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          {width},
          validateInteger(value, bounds) && styles.invalidInput,
        ]}
      />
      {unit !== undefined && (
        <AppText variant="bodyBold" aria-hidden>
          {unit}
        </AppText>
      )}
    </Stepper>
  );
};

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamily.bold,
    fontSize: typography.body.fontSize,
    textAlign: 'center',
    color: colors.text,
  },
  invalidInput: {color: colors.danger},
}));
