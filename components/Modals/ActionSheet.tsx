import {Fragment, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {layout} from '../../styles/layout';
import {Button} from '../Common/Button';
import {Divider} from '../Common/Card';
import type {IconName} from '../Common/icons';
import {ButtonRow} from '../Common/ListRow';
import type {Action} from '../Common/TextButton';
import {Sheet} from './Sheet';

export interface MenuAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: MenuAction[];
  onClose: (action: MenuAction | null) => void;
}

export const ActionSheet: FC<ActionSheetProps> = ({
  title,
  actions,
  onClose,
}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      title={title}
      buttons={
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => onClose(null)}
          style={layout.fill}
        />
      }>
      {actions.map((action, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ButtonRow
            icon={action.icon}
            label={action.label}
            labelColor={action.isDestructive ? 'danger' : undefined}
            hasChevron={false}
            onPress={() => onClose(action)}
          />
        </Fragment>
      ))}
    </Sheet>
  );
};
