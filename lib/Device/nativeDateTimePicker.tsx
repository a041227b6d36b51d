import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {toCalendarDate, toLocalDateTime, toTimeOfDay} from '../Domain/dates';
import type {Language} from '../Domain/entities';
import type {
  DateTimePicker,
  PickerButtonLabels,
  PickerControlProps,
  PickerRequest,
} from '../Interfaces/DateTimePicker';

interface PickerOptions {
  mode: PickerRequest['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

const LOCALES: Record<Language, string> = {ja: 'ja-JP', en: 'en-GB'};

const buildPickerOptions = (request: PickerRequest): PickerOptions => {
  if (request.mode === 'time') {
    // Today could be the day on which daylight saving skips an hour.
    const newYearsDay = `${new Date().getFullYear()}-01-01`;
    return {mode: 'time', value: toLocalDateTime(newYearsDay, request.value)};
  }
  return {
    mode: 'date',
    value: toLocalDateTime(request.value),
    minimumDate: toLocalDateTime(request.minimumDate, '00:00'),
    maximumDate: toLocalDateTime(request.maximumDate, '23:59'),
  };
};

const formatSelection = ({mode}: PickerRequest, selection: Date): string =>
  mode === 'date' ? toCalendarDate(selection) : toTimeOfDay(selection);

const openAndroidDialog = (
  request: PickerRequest,
  labels: PickerButtonLabels,
): Promise<string | null> =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...buildPickerOptions(request),
      positiveButton: {label: labels.confirm},
      negativeButton: {label: labels.cancel},
      onValueChange: (_event, selection) =>
        resolve(formatSelection(request, selection)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });

const IosSpinner = ({
  request,
  accessibilityLabel,
  language,
  onChange,
}: PickerControlProps): ReactElement => (
  <SystemPicker
    {...buildPickerOptions(request)}
    // The other displays do not follow `locale` reliably.
    display="spinner"
    locale={LOCALES[language]}
    accessibilityLabel={accessibilityLabel}
    onValueChange={(_event, selection) =>
      onChange(formatSelection(request, selection))
    }
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({
  spinner: {alignSelf: 'center'},
});

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? {presentation: 'dialog', open: openAndroidDialog}
    : {presentation: 'inline', Control: IosSpinner};
