import type {SkCanvas} from '@shopify/react-native-skia';
import type {CardTheme} from '../../styles/cardThemes';
import type {Language} from '../Domain/entities';
import type {CardResources} from './cardResources';
import type {DisposalScope} from './disposalScope';

/** The state that all drawing functions share during one render. */
export interface DrawingContext extends CardResources {
  canvas: SkCanvas;
  scope: DisposalScope;
  theme: CardTheme;
  language: Language;
}
