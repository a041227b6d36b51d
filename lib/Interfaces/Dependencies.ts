import type {CardRenderer} from './CardRenderer';
import type {DateTimePicker} from './DateTimePicker';
import type {Files, IncomingFiles} from './Files';
import type {Reminders} from './Reminders';
import type {Database, DraftRepo, SettingsRepo} from './Repositories';
import type {Share} from './Share';
import type {Clock, System} from './System';

/** Everything that `App` needs from its platform. */
export interface Dependencies {
  /** Called again when the user retries after a load failure. */
  openDatabase: () => Promise<Database>;
  settingsRepo: SettingsRepo;
  draftRepo: DraftRepo;
  clock: Clock;
  createId: () => string;
  system: System;
  reminders: Reminders;
  share: Share;
  files: Files;
  incomingFiles: IncomingFiles;
  dateTimePicker: DateTimePicker;
  cardRenderer: CardRenderer;
}
