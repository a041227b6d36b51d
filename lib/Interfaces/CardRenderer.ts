import type {Language, MascotTrigger} from '../Domain/entities';

export const CARD_THEME_IDS = ['sky', 'sakura', 'midnight'] as const;
export type CardThemeId = (typeof CARD_THEME_IDS)[number];

export interface CardCountdown {
  label: string;
  value: string;
}

export interface CardStep {
  name: string;
  progress: number;
  /** For example "18 / 32"; null unless the step is counted in pages. */
  pagesText: string | null;
}

/** Everything on a share card. All text is already translated. */
export interface CardContent {
  themeId: CardThemeId;
  language: Language;
  dateText: string;
  heading: string;
  progress: number;
  /** One or two entries, drawn beside the overall ring. */
  countdowns: CardCountdown[];
  steps: CardStep[];
  mascotTrigger: MascotTrigger | null;
  appName: string;
}

export interface CardImage {
  pngBase64: string;
  width: number;
  height: number;
}

export interface CardRenderer {
  renderCard(content: CardContent): Promise<CardImage>;
}
