import {useState, type ComponentType, type FC} from 'react';
import {View} from 'react-native';
import type {Language} from '../../lib/Domain/entities';
import type {
  PickerControlProps,
  PickerRequest,
} from '../../lib/Interfaces/DateTimePicker';
import {layout} from '../../styles/layout';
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
  const [draftValue, setDraftValue] = useState(request.value);
  return (
    <Sheet
      title={title}
      onCancel={() => onClose(null)}
      onDone={() => onClose(draftValue)}>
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
