import type {Milestone} from '../../../lib/Domain/calendar';
import type {IconName} from '../../Common/icons';

export const MILESTONE_ICONS: Record<Milestone['type'], IconName> = {
  submission: 'submission',
  deadline: 'printer',
  event: 'event',
};
