import type {Language} from '../Domain/entities';

export interface Clock {
  getNow(): Date;
}

export interface System {
  /** Returns the supported language that best matches the phone's. */
  getLanguage(): Language;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
