import {useTranslation} from 'react-i18next';
import {shouldOfferReschedule} from '../../lib/Domain/workEditing';
import type {WorkUpdate} from '../../lib/Services/workWriter';
import {useAppNavigation} from './useAppNavigation';
import {useConfirmation} from './useOverlays';

/** Returns a function that leaves the screen after a saved edit, through Reschedule if the user accepts. */
export const useRescheduleOffer = (): ((
  update: WorkUpdate,
) => Promise<void>) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();

  return async ({previousWork, work}) => {
    const isAccepted =
      shouldOfferReschedule(previousWork, work) &&
      (await requestConfirmation({
        icon: 'calendar',
        title: t('reschedule.offerTitle'),
        message: t('reschedule.offerMessage'),
        confirmLabel: t('reschedule.action'),
        cancelLabel: t('reschedule.offerDecline'),
      }));
    if (isAccepted) {
      navigation.replace('Reschedule', {workId: work.id});
    } else {
      navigation.pop();
    }
  };
};
