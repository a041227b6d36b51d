import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Work} from '../../../lib/Domain/entities';
import type {CardImage} from '../../../lib/Interfaces/CardRenderer';
import {useAsyncResult, type AsyncResult} from '../../Hooks/useAsyncResult';
import {useDependencies} from '../../Hooks/useRuntime';
import {useSettings, useToday} from '../../Hooks/useStoreState';
import {buildCardContent, type CardOptions} from './cardContent';

const waitForNextFrame = (): Promise<unknown> =>
  new Promise(resolve => requestAnimationFrame(resolve));

export const useCardImage = (
  work: Work,
  options: CardOptions,
): AsyncResult<CardImage> => {
  const {t} = useTranslation();
  const {cardRenderer} = useDependencies();
  const settings = useSettings();
  const today = useToday();
  return useAsyncResult(
    useCallback(async () => {
      // Drawing blocks the JavaScript thread, so the pending state is shown first.
      await waitForNextFrame();
      return cardRenderer.renderCard(
        buildCardContent(work, options, {settings, today, t}),
      );
    }, [cardRenderer, work, options, settings, today, t]),
  );
};
