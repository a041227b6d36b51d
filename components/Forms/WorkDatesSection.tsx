import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BOUNDS} from '../../lib/Domain/limits';
import {getWorkingWindow} from '../../lib/Domain/schedule';
import {AppText} from '../Common/AppText';
import {CardList} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {Stepper} from '../Common/Stepper';
import {useFormatters} from '../Hooks/useFormatters';
import {DateRow} from './DateRow';
import {DueDateFields} from './DueDateFields';
import {FieldErrorNotice} from './FieldErrorText';
import type {WorkSectionProps} from './workForm';

export const WorkDatesSection: FC<WorkSectionProps> = ({
  values,
  errors,
  onChange,
}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {startDate, submissionDate, bufferDays} = values;
  const window =
    submissionDate === null
      ? null
      : getWorkingWindow({startDate, submissionDate, bufferDays});
  return (
    <>
      <DueDateFields dates={values} errors={errors.dates} onChange={onChange} />
      <CardList>
        <DateRow
          icon="start"
          label={t('workForm.startDate')}
          date={startDate}
          hasError={errors.dates.startDate !== null}
          onChange={date => onChange({startDate: date})}
        />
        <ListRow
          icon="buffer"
          label={t('workForm.bufferDays')}
          caption={
            window
              ? t('workForm.finishBy', {
                  date: formatDate(window.endDate, 'weekday'),
                })
              : t('workForm.bufferHint')
          }>
          <Stepper
            label={t('workForm.bufferDays')}
            value={bufferDays}
            bounds={BOUNDS.bufferDays}
            onStep={direction =>
              onChange({bufferDays: bufferDays + direction})
            }>
            <AppText variant="bodyBold" centered style={styles.bufferDays}>
              {bufferDays}
            </AppText>
          </Stepper>
        </ListRow>
      </CardList>
      <FieldErrorNotice error={errors.dates.startDate} />
    </>
  );
};

const styles = StyleSheet.create({
  bufferDays: {minWidth: 24},
});
