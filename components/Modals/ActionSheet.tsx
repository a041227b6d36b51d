import {Fragment, type FC} from 'react';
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
  return (
    <Sheet title={title} onCancel={() => onClose(null)}>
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
