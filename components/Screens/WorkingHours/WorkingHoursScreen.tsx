import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {compareDates} from '../../../lib/Domain/dates';
import {removeExtraTime} from '../../../lib/Domain/workingHours';
import type {ScreenProps} from '../../App/routes';
import {AppText, Caption} from '../../Common/AppText';
import {Card, CardList} from '../../Common/Card';
import {BackHeader} from '../../Common/Header';
import {ButtonRow, ListRow} from '../../Common/ListRow';
import {Screen} from '../../Common/Screen';
import {SectionHeader} from '../../Common/SectionHeader';
import {TextButton} from '../../Common/TextButton';
import {ClearableRow} from '../../Forms/ClearableRow';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useFormatters} from '../../Hooks/useFormatters';
import {useServices} from '../../Hooks/useRuntime';
import {useStoreState, useToday} from '../../Hooks/useStoreState';
import {WeekdayList} from './WeekdayList';

export const WorkingHoursScreen: FC<ScreenProps<'WorkingHours'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const {formatDate, formatDuration, formatRange} = useFormatters();
  const {updateWorkingHours} = useServices();
  const runAction = useActionRunner();
  const today = useToday();
  const workingHours = useStoreState(state => state.workingHours);
  const extraTimes = workingHours.extraTimes.filter(
    ({endDate}) => endDate >= today,
  );
  const specialDays = Object.entries(workingHours.specialDayMinutes)
    .filter(([date]) => date >= today)
    .sort(([firstDate], [secondDate]) => compareDates(firstDate, secondDate));

  return (
    <Screen
      header={
        <BackHeader
          title={t('workingHours.title')}
          onBack={navigation.goBack}
        />
      }>
      <AppText color="textSecondary">{t('workingHours.intro')}</AppText>
      <WeekdayList workingHours={workingHours} />
      <SectionHeader title={t('workingHours.specialDays')}>
        <TextButton
          label={t('common.add')}
          accessibilityLabel={t('workingHours.addSpecialDay')}
          onPress={() => navigation.navigate('SpecialDay', {date: null})}
        />
      </SectionHeader>
      {specialDays.length + extraTimes.length === 0 ? (
        <Card>
          <Caption>{t('workingHours.noSpecialDays')}</Caption>
        </Card>
      ) : (
        <CardList>
          {extraTimes.map(extraTime => {
            const label = t('workingHours.extraTime', {
              duration: formatDuration(extraTime.minutes),
            });
            return (
              <ClearableRow
                key={extraTime.id}
                label={label}
                onClear={() =>
                  runAction(() =>
                    updateWorkingHours(hours =>
                      removeExtraTime(hours, extraTime.id),
                    ),
                  )
                }>
                <ListRow
                  icon="stopwatch"
                  label={label}
                  caption={formatRange(extraTime)}
                />
              </ClearableRow>
            );
          })}
          {specialDays.map(([date, minutes]) => (
            <ButtonRow
              key={date}
              icon={minutes === 0 ? 'bed' : 'bolt'}
              label={formatDate(date, 'weekday')}
              value={
                minutes === 0
                  ? t('workingHours.dayOff')
                  : formatDuration(minutes)
              }
              onPress={() => navigation.navigate('SpecialDay', {date})}
            />
          ))}
        </CardList>
      )}
    </Screen>
  );
};
