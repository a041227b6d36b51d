import type {NoteDraft, Records, Settings} from '../../lib/Domain/entities';
import type {TestRuntime} from '../startTestRuntime';
import type {Random} from './random';

/**
 * The expected data, as plain objects that commands mutate. Entered values
 * come from the inputs. Values that the planning rules compute, such as step
 * dates, are copied from the result, and only by a command that may change them.
 */
export interface Model extends Records {
  settings: Settings;
  draft: NoteDraft | null;
}

export interface Command {
  /** The storages that the command writes to, where a failure can be injected. */
  storages: ('sqliteFile' | 'keyValueStore' | 'files')[];
  /** Calls the services and then, if they succeed, updates the model. */
  execute(): Promise<void>;
}

export interface Simulation {
  app: TestRuntime;
  random: Random;
  model: Model;
  today: string;
  lastExport?: {text: string; data: Omit<Model, 'draft'>};
  /** The Undo action of the latest reschedule, while it is still offered. */
  pendingUndo?: Command;
}

/** Returns a falsy value when the app does not offer the operation in this state. */
export type CommandGenerator = (
  simulation: Simulation,
) => Command | false | undefined;

export const cloneData = <Data>(data: Data): Data =>
  JSON.parse(JSON.stringify(data));

export const copyFields = (target, source, fieldNames: string[]) =>
  fieldNames.forEach(name => {
    target[name] = cloneData(source[name]);
  });

export const createSqlCommand = (execute: Command['execute']): Command => ({
  storages: ['sqliteFile'],
  execute,
});
