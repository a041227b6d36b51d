import {cardThemes} from '../../styles/cardThemes';
import type {
  CardContent,
  CardImage,
  CardRenderer,
} from '../Interfaces/CardRenderer';
import {calculateCardSize} from './cardLayout';
import type {CardResources} from './cardResources';
import {runInDisposalScope} from './disposalScope';
import {drawCard} from './drawCard';
import {requireResult} from './skiaApi';

const renderImage = (
  resources: CardResources,
  content: CardContent,
): CardImage =>
  runInDisposalScope(scope => {
    const {width, height} = calculateCardSize(content.steps.length);
    const surface = scope.add(
      requireResult(
        resources.skia.Surface.Make(width, height),
        `Surface.Make(${width}, ${height})`,
      ),
    );
    const context = {
      ...resources,
      canvas: surface.getCanvas(),
      scope,
      theme: cardThemes[content.themeId],
      language: content.language,
    };

    drawCard(context, content);

    const image = scope.add(surface.makeImageSnapshot());
    const pngBase64 = requireResult(
      image.encodeToBase64(),
      'Image.encodeToBase64',
    );
    return {pngBase64, width, height};
  });

/** Calls `loadResources` on the first render, and again only after it fails. */
export const createCardRenderer = (
  loadResources: () => Promise<CardResources>,
): CardRenderer => {
  let resourcesPromise: Promise<CardResources> | null = null;

  return {
    async renderCard(content) {
      resourcesPromise ??= loadResources().catch(error => {
        resourcesPromise = null;
        throw error;
      });
      return renderImage(await resourcesPromise, content);
    },
  };
};
