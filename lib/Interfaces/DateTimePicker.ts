import type {ComponentType} from 'react';
import type {CalendarDate, TimeOfDay} from '../Domain/dates';
import type {Language} from '../Domain/entities';

export type PickerRequest =
  | {
      mode: 'date';
      value: CalendarDate;
      minimumDate: CalendarDate;
      maximumDate: CalendarDate;
    }
  | {mode: 'time'; value: TimeOfDay};

export interface PickerControlProps {
  /** `request.value` is the current draft. */
  request: PickerRequest;
  accessibilityLabel: string;
  language: Language;
  onChange: (value: string) => void;
}

export interface PickerButtonLabels {
  confirm: string;
  cancel: string;
}

/** Android: the system shows its own dialog. */
export interface DialogPicker {
  presentation: 'dialog';
  /** Resolves to null when the user dismisses the dialog. */
  open(
    request: PickerRequest,
    labels: PickerButtonLabels,
  ): Promise<string | null>;
}

/** iOS: the app shows the system control in a sheet with a Done button. */
export interface InlinePicker {
  presentation: 'inline';
  Control: ComponentType<PickerControlProps>;
}

export type DateTimePicker = DialogPicker | InlinePicker;
