import {useTranslation} from 'react-i18next';
import type {Work} from '../../../lib/Domain/entities';
import {isWorkActive} from '../../../lib/Domain/progress';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useActionSheet} from '../../Hooks/useOverlays';
import {useWorkActions} from '../../Hooks/useWorkActions';

/** Returns the function that opens the work's menu. */
export const useWorkMenu = (work: Work): (() => void) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showActionSheet = useActionSheet();
  const {completeAction, rowActions} = useWorkActions(work, navigation.goBack);
  const workId = work.id;

  return () =>
    showActionSheet(work.title, [
      {
        icon: 'edit',
        label: t('editWork.title'),
        onPress: () => navigation.navigate('EditWork', {workId}),
      },
      {
        icon: 'printer',
        label: t('deadlines.title'),
        onPress: () => navigation.navigate('Deadlines', {workId}),
      },
      {
        icon: 'templates',
        label: t('workDetail.saveAsTemplate'),
        onPress: () =>
          navigation.navigate('TemplateEditor', {
            source: {type: 'work', workId},
          }),
      },
      ...(isWorkActive(work) ? [completeAction] : []),
      ...rowActions,
    ]);
};
