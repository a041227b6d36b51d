import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarDate} from '../../../lib/Domain/dates';
import {
  getAvailableMinutes,
  isDayOff,
  removeSpecialDay,
  setSpecialDay,
} from '../../../lib/Domain/workingHours';
import {CardList} from '../../Common/Card';
import {SwitchRow} from '../../Common/ListRow';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useFormatters} from '../../Hooks/useFormatters';
import {useServices} from '../../Hooks/useRuntime';
import {useStoreState} from '../../Hooks/useStoreState';

interface DayOffCardProps {
  date: CalendarDate;
}

export const DayOffCard: FC<DayOffCardProps> = ({date}) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const navigation = useAppNavigation();
  const {updateWorkingHours} = useServices();
  const runAction = useActionRunner();
  const workingHours = useStoreState(state => state.workingHours);
  const minutes = getAvailableMinutes(workingHours, date);

  const changeDayOff = (isOff: boolean): void => {
    if (isOff) {
      runAction(() =>
        updateWorkingHours(hours => setSpecialDay(hours, date, 0)),
      );
    } else if (isDayOff(removeSpecialDay(workingHours, date), date)) {
      // The weekday has no hours to fall back to, so the user enters them.
      navigation.navigate('SpecialDay', {date});
    } else {
      runAction(() =>
        updateWorkingHours(hours => removeSpecialDay(hours, date)),
      );
    }
  };

  return (
    <CardList>
      <SwitchRow
        icon="bed"
        label={t('workingHours.dayOff')}
        caption={
          minutes === 0
            ? t('calendar.dayOffHint')
            : t('calendar.available', {duration: formatDuration(minutes)})
        }
        isOn={minutes === 0}
        onChange={changeDayOff}
      />
    </CardList>
  );
};
