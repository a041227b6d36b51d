import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays} from '../../../lib/Domain/dates';
import type {WorkingHours} from '../../../lib/Domain/entities';
import {BOUNDS} from '../../../lib/Domain/limits';
import {
  getAvailableMinutes,
  removeSpecialDay,
  setSpecialDay,
} from '../../../lib/Domain/workingHours';
import type {ScreenProps} from '../../App/routes';
import {CardList} from '../../Common/Card';
import {ButtonRow, ListRow, SwitchRow} from '../../Common/ListRow';
import {DateRow} from '../../Forms/DateRow';
import {DurationStepper} from '../../Forms/DurationStepper';
import {FormScreen} from '../../Forms/FormScreen';
import {useForm} from '../../Hooks/useForm';
import {useFormatters} from '../../Hooks/useFormatters';
import {useServices} from '../../Hooks/useRuntime';
import {useStoreState, useToday} from '../../Hooks/useStoreState';

export const SpecialDayScreen: FC<ScreenProps<'SpecialDay'>> = ({route}) => {
  const {date: initialDate} = route.params;
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {updateWorkingHours} = useServices();
  const today = useToday();
  const workingHours = useStoreState(state => state.workingHours);
  const form = useForm({
    initialValues: {
      date: initialDate ?? addDays(today, 1),
      minutes: initialDate ? getAvailableMinutes(workingHours, initialDate) : 0,
    },
  });
  const {date, minutes} = form.values;
  const usualMinutes = getAvailableMinutes(
    removeSpecialDay(workingHours, date),
    date,
  );
  const isStored =
    initialDate !== null && initialDate in workingHours.specialDayMinutes;

  const removeInitialDay = (hours: WorkingHours): WorkingHours =>
    initialDate ? removeSpecialDay(hours, initialDate) : hours;

  const saveDay = (): void =>
    form.submit({
      save: () =>
        updateWorkingHours(hours =>
          setSpecialDay(removeInitialDay(hours), date, minutes),
        ),
    });

  return (
    <FormScreen
      title={t('workingHours.specialDay')}
      form={form}
      onSave={saveDay}>
      <CardList>
        <DateRow
          icon="calendar"
          label={t('common.date')}
          date={date}
          minimumDate={today}
          onChange={pickedDate => form.changeValues({date: pickedDate})}
        />
        <SwitchRow
          icon="bed"
          label={t('workingHours.dayOff')}
          isOn={minutes === 0}
          onChange={isOff =>
            form.changeValues({
              minutes: isOff ? 0 : Math.max(...workingHours.weekdayMinutes),
            })
          }
        />
        {minutes > 0 && (
          <ListRow
            icon="bolt"
            label={t('workingHours.hoursThatDay')}
            caption={t('workingHours.usually', {
              duration: formatDuration(usualMinutes),
            })}>
            <DurationStepper
              label={t('workingHours.hoursThatDay')}
              minutes={minutes}
              bounds={BOUNDS.dailyMinutes}
              onChange={updateMinutes =>
                form.changeValues({minutes: updateMinutes(minutes)})
              }
            />
          </ListRow>
        )}
      </CardList>
      {isStored && (
        <CardList>
          <ButtonRow
            icon="delete"
            label={t('workingHours.removeSpecialDay')}
            labelColor="danger"
            hasChevron={false}
            onPress={() =>
              form.submit({save: () => updateWorkingHours(removeInitialDay)})
            }
          />
        </CardList>
      )}
    </FormScreen>
  );
};
