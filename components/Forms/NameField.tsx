import type {FC} from 'react';
import {View} from 'react-native';
import type {FieldError} from '../../lib/Domain/validation';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {TextField} from '../Common/TextField';
import {FieldErrorText} from './FieldErrorText';
import {LengthCounter} from './LengthCounter';

interface NameFieldProps {
  label: string;
  placeholder: string;
  text: string;
  maxLength: number;
  error: FieldError | null;
  onChange: (text: string) => void;
}

export const NameField: FC<NameFieldProps> = ({
  label,
  placeholder,
  text,
  maxLength,
  error,
  onChange,
}) => (
  <View style={layout.tightStack}>
    <View style={layout.spreadRow}>
      <AppText variant="bodyBold">{label}</AppText>
      <LengthCounter text={text} maxLength={maxLength} />
    </View>
    <TextField
      label={label}
      placeholder={placeholder}
      initialText={text}
      onChangeText={onChange}
      autoFocus={text === ''}
      returnKeyType="done"
      hasError={error !== null}
    />
    <FieldErrorText error={error} />
  </View>
);
