import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {WorkingHours} from '../../../lib/Domain/entities';
import {BOUNDS} from '../../../lib/Domain/limits';
import {
  hasWorkingWeekday,
  setWeekdayMinutes,
} from '../../../lib/Domain/workingHours';
import {layout, useIsNarrowScreen} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {radius} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {CardList} from '../../Common/Card';
import {Notice} from '../../Common/Notice';
import {DurationStepper, type UpdateMinutes} from '../../Forms/DurationStepper';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useFormatters} from '../../Hooks/useFormatters';
import {useServices} from '../../Hooks/useRuntime';

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];

interface WeekdayListProps {
  workingHours: WorkingHours;
}

export const WeekdayList: FC<WeekdayListProps> = ({workingHours}) => {
  const {t} = useTranslation();
  const {formatWeekday} = useFormatters();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const {updateWorkingHours} = useServices();
  const runAction = useActionRunner();
  const [isChangeRejected, setIsChangeRejected] = useState(false);
  const maxMinutes = Math.max(...workingHours.weekdayMinutes);

  const changeWeekday = (
    weekday: number,
    updateMinutes: UpdateMinutes,
  ): void => {
    const transformHours = (hours: WorkingHours): WorkingHours =>
      setWeekdayMinutes(
        hours,
        weekday,
        updateMinutes(hours.weekdayMinutes[weekday]),
      );
    const isValid = hasWorkingWeekday(
      transformHours(workingHours).weekdayMinutes,
    );
    setIsChangeRejected(!isValid);
    if (isValid) {
      runAction(() => updateWorkingHours(transformHours));
    }
  };

  return (
    <>
      <CardList>
        {MONDAY_TO_SUNDAY.map(weekday => {
          const label = formatWeekday(weekday, 'longWeekday');
          const minutes = workingHours.weekdayMinutes[weekday];
          return (
            <View key={weekday} style={[layout.spreadRow, styles.row]}>
              <AppText style={styles.label}>{label}</AppText>
              {!isNarrow && (
                <View style={layout.fill}>
                  <View
                    style={[
                      styles.bar,
                      {width: `${(minutes * 100) / maxMinutes}%`},
                    ]}
                  />
                </View>
              )}
              <DurationStepper
                label={label}
                minutes={minutes}
                bounds={BOUNDS.dailyMinutes}
                onChange={updateMinutes =>
                  changeWeekday(weekday, updateMinutes)
                }
              />
            </View>
          );
        })}
      </CardList>
      {isChangeRejected && (
        <Notice tone="danger" message={t('workingHours.noWorkingDay')} />
      )}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {paddingVertical: 6},
  label: {minWidth: 88},
  bar: {height: 8, borderRadius: radius.pill, backgroundColor: colors.primary},
}));
