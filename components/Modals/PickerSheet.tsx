import {useState, type ComponentType, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Language} from '../../lib/Domain/entities';
import type {
  PickerControlProps,
  PickerRequest,
} from '../../lib/Interfaces/DateTimePicker';
import {layout} from '../../styles/layout';
import {Button} from '../Common/Button';
import {Sheet} from './Sheet';

interface PickerSheetProps {
  title: string;
  request: PickerRequest;
  language: Language;
  Control: ComponentType<PickerControlProps>;
  onClose: (value: string | null) => void;
}

export const PickerSheet: FC<PickerSheetProps> = ({
  title,
  request,
  language,
  Control,
  onClose,
}) => {
  const {t} = useTranslation();
  const [draftValue, setDraftValue] = useState(request.value);
  return (
    <Sheet
      title={title}
      buttons={
        <>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => onClose(null)}
            style={layout.fill}
          />
          <Button
            label={t('common.done')}
            onPress={() => onClose(draftValue)}
            style={layout.fill}
          />
        </>
      }>
      <View style={layout.center}>
        <Control
          request={{...request, value: draftValue}}
          accessibilityLabel={title}
          language={language}
          onChange={setDraftValue}
        />
      </View>
    </Sheet>
  );
};
