import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../Common/ListRow';
import {useExclusiveAction} from '../Hooks/useActionRunner';
import {useServices} from '../Hooks/useRuntime';

interface ExportRowProps {
  label: string;
}

export const ExportRow: FC<ExportRowProps> = ({label}) => {
  const {t} = useTranslation();
  const {exportData} = useServices();
  const {runAction} = useExclusiveAction();
  return (
    <ButtonRow
      icon="export"
      label={label}
      caption={t('settings.exportHint')}
      onPress={() => runAction(exportData, t('errors.export'))}
    />
  );
};
