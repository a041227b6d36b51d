import {useTranslation} from 'react-i18next';
import {getLaterDate, type CalendarDate} from '../../lib/Domain/dates';
import {SUPPORTED_DATES} from '../../lib/Domain/limits';
import type {PickerRequest} from '../../lib/Interfaces/DateTimePicker';
import {PickerSheet} from '../Modals/PickerSheet';
import {useActionRunner} from './useActionRunner';
import {useModal} from './useOverlays';
import {useDependencies} from './useRuntime';
import {useSettings} from './useStoreState';

type OpenPicker = (
  title: string,
  request: PickerRequest,
  onPick: (value: string) => void,
) => void;

/** `onPick` is not called when the user cancels. */
export const usePicker = (): OpenPicker => {
  const {t} = useTranslation();
  const {dateTimePicker: picker} = useDependencies();
  const {language} = useSettings();
  const showModal = useModal();
  const runAction = useActionRunner();

  const pickValue = (
    title: string,
    request: PickerRequest,
  ): Promise<string | null> =>
    picker.presentation === 'dialog'
      ? picker.open(request, {
          confirm: t('common.done'),
          cancel: t('common.cancel'),
        })
      : showModal<string>(close => (
          <PickerSheet
            title={title}
            request={request}
            language={language}
            Control={picker.Control}
            onClose={close}
          />
        ));

  return (title, request, onPick) =>
    runAction(async () => {
      const value = await pickValue(title, request);
      if (value !== null) {
        onPick(value);
      }
    }, t('errors.picker'));
};

type OpenDatePicker = (
  title: string,
  request: {date: CalendarDate; minimumDate?: CalendarDate},
  onPick: (date: CalendarDate) => void,
) => void;

export const useDatePicker = (): OpenDatePicker => {
  const openPicker = usePicker();
  return (title, {date, minimumDate = SUPPORTED_DATES.startDate}, onPick) =>
    openPicker(
      title,
      {
        mode: 'date',
        value: getLaterDate(date, minimumDate),
        minimumDate,
        maximumDate: SUPPORTED_DATES.endDate,
      },
      onPick,
    );
};
