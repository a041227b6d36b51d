import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Work} from '../../lib/Domain/entities';
import {areAllStepsDone, isWorkActive} from '../../lib/Domain/progress';
import {Notice} from '../Common/Notice';
import {useWorkActions} from '../Hooks/useWorkActions';

interface CompletionNoticeProps {
  work: Work;
}

/** Offers "Mark complete" once every step of an active work is done. */
export const CompletionNotice: FC<CompletionNoticeProps> = ({work}) => {
  const {t} = useTranslation();
  const {completeAction} = useWorkActions(work);
  return (
    isWorkActive(work) &&
    areAllStepsDone(work) && (
      <Notice
        tone="success"
        message={t('workActions.completeOffer', {title: work.title})}
        actions={[completeAction]}
      />
    )
  );
};
