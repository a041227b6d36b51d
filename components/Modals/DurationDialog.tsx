import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Bounds} from '../../lib/Domain/limits';
import {parseTypedDuration} from '../../lib/Domain/text';
import {validateInteger} from '../../lib/Domain/validation';
import {layout} from '../../styles/layout';
import {AppText, Caption} from '../Common/AppText';
import {TextField} from '../Common/TextField';
import {useFormatters} from '../Hooks/useFormatters';
import {Dialog} from './Dialog';

const FIELD_NAMES = ['hours', 'minutes'] as const;

interface DurationDialogProps {
  title: string;
  initialMinutes: number;
  bounds: Bounds;
  onClose: (minutes: number | null) => void;
}

export const DurationDialog: FC<DurationDialogProps> = ({
  title,
  initialMinutes,
  bounds,
  onClose,
}) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const [texts, setTexts] = useState({
    hours: String(Math.floor(initialMinutes / 60)),
    minutes: String(initialMinutes % 60),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const minutes = parseTypedDuration(texts.hours, texts.minutes);
  const isValid = !validateInteger(minutes, bounds);
  const hasError = isSubmitted && !isValid;

  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => (isValid ? onClose(minutes) : setIsSubmitted(true))}
      onCancel={() => onClose(null)}>
      <View style={layout.row}>
        {FIELD_NAMES.map(name => (
          <View key={name} style={[layout.fill, layout.tightStack]}>
            <AppText variant="bodyBold">{t(`durationDialog.${name}`)}</AppText>
            <TextField
              label={t(`durationDialog.${name}`)}
              initialText={texts[name]}
              onChangeText={text => setTexts({...texts, [name]: text})}
              keyboardType="decimal-pad"
              selectTextOnFocus
              hasError={hasError}
            />
          </View>
        ))}
      </View>
      {hasError && (
        <Caption role="alert" color="danger">
          {t('durationDialog.outOfRange', {
            min: formatDuration(bounds.min),
            max: formatDuration(bounds.max),
          })}
        </Caption>
      )}
    </Dialog>
  );
};
