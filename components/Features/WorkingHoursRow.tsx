import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {sumNumbers} from '../../lib/Domain/numbers';
import {ButtonRow} from '../Common/ListRow';
import {useAppNavigation} from '../Hooks/useAppNavigation';
import {useFormatters} from '../Hooks/useFormatters';
import {useStoreState} from '../Hooks/useStoreState';

export const WorkingHoursRow: FC = () => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const navigation = useAppNavigation();
  const weeklyMinutes = useStoreState(state =>
    sumNumbers(state.workingHours.weekdayMinutes),
  );
  return (
    <ButtonRow
      icon="hourglass"
      label={t('workingHours.title')}
      value={t('workingHours.perWeek', {
        duration: formatDuration(weeklyMinutes),
      })}
      onPress={() => navigation.navigate('WorkingHours')}
    />
  );
};
