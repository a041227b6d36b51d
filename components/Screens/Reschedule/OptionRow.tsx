import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RescheduleOption} from '../../../lib/Domain/rescheduleOptions';
import type {Shortfall} from '../../../lib/Domain/workSchedule';
import {layout} from '../../../styles/layout';
import type {Tone} from '../../../styles/theme';
import {joinLabels} from '../../Common/accessibility';
import {Badge} from '../../Common/Badge';
import {ListRow} from '../../Common/ListRow';
import {RadioMark} from '../../Common/RadioMark';
import {Touchable} from '../../Common/Touchable';
import {useFormatters} from '../../Hooks/useFormatters';

const getResultTone = (
  shortfall: Shortfall,
  currentShortfall: Shortfall,
): Tone => {
  if (shortfall.amount === 0) {
    return 'success';
  }
  return shortfall.amount < currentShortfall.amount ? 'warning' : 'danger';
};

interface OptionRowProps {
  /** Null stands for "Pick a new date" before a date is picked. */
  option: RescheduleOption | null;
  shortfall: Shortfall | undefined;
  currentShortfall: Shortfall;
  isSelected: boolean;
  onPress: () => void;
}

export const OptionRow: FC<OptionRowProps> = ({
  option,
  shortfall,
  currentShortfall,
  isSelected,
  onPress,
}) => {
  const {t} = useTranslation();
  const {formatDate, formatDateTime, formatDuration, formatShortfall} =
    useFormatters();

  const describeOption = (): [label: string, caption: string] => {
    switch (option?.type) {
      case 'keepDeadline':
        return [
          t('reschedule.keepDeadline'),
          t(
            currentShortfall.amount > 0
              ? 'reschedule.squeeze'
              : 'reschedule.replan',
          ),
        ];
      case 'useBuffer':
        return [
          t('reschedule.useBuffer', {count: option.dayCount}),
          t('reschedule.useBufferCaption'),
        ];
      case 'addTime':
        return [
          t('reschedule.addTime', {
            duration: formatDuration(option.extraTime.minutes),
          }),
          t('reschedule.until', {date: formatDate(option.extraTime.endDate)}),
        ];
      case 'moveToDeadline':
        return [
          t('reschedule.moveTo', {name: option.deadline.name}),
          formatDateTime(option.deadline),
        ];
      case 'pickDate':
        return [t('reschedule.pickDate'), formatDate(option.submissionDate)];
      case undefined:
        return [t('reschedule.pickDate'), t('reschedule.pickDateCaption')];
    }
  };

  const [label, caption] = describeOption();
  const badge = shortfall && {
    label: formatShortfall(shortfall),
    tone: getResultTone(shortfall, currentShortfall),
  };
  return (
    <Touchable
      role="radio"
      label={joinLabels(label, caption, badge?.label)}
      aria-checked={isSelected}
      onPress={onPress}
      style={layout.row}>
      <RadioMark isSelected={isSelected} />
      <View style={layout.fill}>
        <ListRow label={label} labelColor="text" caption={caption}>
          {badge && <Badge {...badge} />}
        </ListRow>
      </View>
    </Touchable>
  );
};
