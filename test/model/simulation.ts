import {TODAY} from '../builders';
import {startTestRuntime} from '../startTestRuntime';
import {createInitialModel, dataCommands} from './dataCommands';
import type {Command, Simulation} from './model';
import {createRandom} from './random';
import {rescheduleCommands} from './rescheduleCommands';
import {stepCommands} from './stepCommands';
import {workCommands} from './workCommands';

const GENERATORS = {
  ...workCommands,
  ...stepCommands,
  ...rescheduleCommands,
  ...dataCommands,
};
export const COMMAND_NAMES = Object.keys(GENERATORS);

// Destructive commands are rare, so that records go through many edits.
const DEFAULT_WEIGHT = 4;
const WEIGHTS = {
  deleteAllData: 1,
  restoreBackup: 1,
  shareCard: 1,
  deleteWork: 2,
  deleteNote: 2,
  saveNote: 8,
  createWork: 10,
  rescheduleWork: 10,
  changePercentage: 10,
  togglePage: 10,
};
const WEIGHTED_NAMES = COMMAND_NAMES.flatMap(name =>
  Array(WEIGHTS[name] ?? DEFAULT_WEIGHT).fill(name),
);

// The toast that offers Undo is gone once the user has completed one of these.
const UNDO_ENDING_NAMES = [
  'undoReschedule',
  'editWork',
  'editDeadlines',
  'deleteWork',
  'restoreBackup',
  'deleteAllData',
  'restartApp',
];

export const startSimulation = async (seed: number): Promise<Simulation> => ({
  app: await startTestRuntime({today: TODAY, language: 'en'}),
  random: createRandom(seed),
  model: createInitialModel(),
  today: TODAY,
});

/** Returns a random operation that the app offers in the state of `simulation`. */
export const generateCommand = (
  simulation: Simulation,
): Command & {name: string} => {
  const name = simulation.random.pickItem(WEIGHTED_NAMES);
  const command = GENERATORS[name](simulation);
  if (!command) {
    return generateCommand(simulation);
  }
  if (UNDO_ENDING_NAMES.includes(name)) {
    simulation.pendingUndo = undefined;
  }
  return {...command, name};
};
