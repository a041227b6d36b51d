import type {CardThemeId} from '../lib/Interfaces/CardRenderer';

export interface CardTheme {
  backgroundStart: string;
  backgroundEnd: string;
  panel: string;
  text: string;
  textSecondary: string;
  ring: string;
  ringTrack: string;
}

export const cardThemes: Record<CardThemeId, CardTheme> = {
  sky: {
    backgroundStart: '#dbeafe',
    backgroundEnd: '#ccfbf1',
    panel: '#ffffff',
    text: '#003470',
    textSecondary: '#4a5a78',
    ring: '#2563eb',
    ringTrack: '#dbe6fb',
  },
  sakura: {
    backgroundStart: '#ffe0ec',
    backgroundEnd: '#fff1dc',
    panel: '#ffffff',
    text: '#6d1238',
    textSecondary: '#865166',
    ring: '#db2777',
    ringTrack: '#fbdce9',
  },
  midnight: {
    backgroundStart: '#0d1424',
    backgroundEnd: '#1d3263',
    panel: '#1f2c4b',
    text: '#eef2fa',
    textSecondary: '#a9b7d2',
    ring: '#3dd6c3',
    ringTrack: '#31426a',
  },
};
