import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Deadline} from '../../../lib/Domain/entities';
import type {FieldError} from '../../../lib/Domain/validation';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/tokens';
import {joinLabels} from '../../Common/accessibility';
import {AppText} from '../../Common/AppText';
import {CardList} from '../../Common/Card';
import {IconButton} from '../../Common/IconButton';
import {ButtonRow} from '../../Common/ListRow';
import {RadioMark} from '../../Common/RadioMark';
import {TextField} from '../../Common/TextField';
import {Touchable} from '../../Common/Touchable';
import {ClearableRow} from '../../Forms/ClearableRow';
import {DateRow} from '../../Forms/DateRow';
import {FieldErrorNotice, FieldErrorText} from '../../Forms/FieldErrorText';
import {usePicker} from '../../Hooks/usePicker';

const SUGGESTED_CUTOFF_TIME = '10:00';

interface DeadlineCardProps {
  deadline: Deadline;
  number: number;
  nameError: FieldError | null;
  dateError: FieldError | null;
  onChange: (changes: Partial<Deadline>) => void;
  onMarkTarget: () => void;
  onRemove: () => void;
}

export const DeadlineCard: FC<DeadlineCardProps> = ({
  deadline,
  number,
  nameError,
  dateError,
  onChange,
  onMarkTarget,
  onRemove,
}) => {
  const {t} = useTranslation();
  const openPicker = usePicker();
  const {name, date, time, isTarget} = deadline;
  const timeLabel = t('deadlines.time');

  return (
    <>
      <CardList>
        <View style={styles.heading}>
          <View style={layout.wrappingRow}>
            <TextField
              isInline
              label={t('deadlines.nameLabel', {number})}
              placeholder={t('deadlines.namePlaceholder')}
              initialText={name}
              onChangeText={text => onChange({name: text})}
              autoFocus={name === ''}
              returnKeyType="done"
              hasError={nameError !== null}
            />
            <Touchable
              role="radio"
              label={joinLabels(t('deadlines.target'), name)}
              aria-checked={isTarget}
              onPress={onMarkTarget}
              style={layout.tightRow}>
              <RadioMark isSelected={isTarget} />
              <AppText
                variant="captionBold"
                color={isTarget ? 'primary' : 'textSecondary'}>
                {t('deadlines.target')}
              </AppText>
            </Touchable>
            <IconButton
              icon="remove"
              color="danger"
              label={t('common.remove', {name})}
              onPress={onRemove}
            />
          </View>
          <FieldErrorText error={nameError} />
        </View>
        <DateRow
          icon="calendar"
          label={t('common.date')}
          date={date}
          hasError={dateError !== null}
          onChange={pickedDate => onChange({date: pickedDate})}
        />
        <ClearableRow
          label={timeLabel}
          onClear={time === null ? undefined : () => onChange({time: null})}>
          <ButtonRow
            icon="clock"
            label={timeLabel}
            value={time ?? t('common.notSet')}
            valueColor="primary"
            hasChevron={time === null}
            onPress={() =>
              openPicker(
                timeLabel,
                {mode: 'time', value: time ?? SUGGESTED_CUTOFF_TIME},
                pickedTime => onChange({time: pickedTime}),
              )
            }
          />
        </ClearableRow>
      </CardList>
      <FieldErrorNotice error={dateError} />
    </>
  );
};

const styles = StyleSheet.create({
  heading: {paddingVertical: spacing.xs, marginRight: -14},
});
