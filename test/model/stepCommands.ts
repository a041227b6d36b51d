import {generateDate} from './inputs';
import {
  cloneData,
  copyFields,
  createSqlCommand,
  type CommandGenerator,
} from './model';

const isTrackedByPages = ({work, step}) =>
  work.planningMode === 'hours' && step.estimate?.unit === 'page';

/** Runs `editStep` on a random step for which `isEligible` holds. */
const defineStepCommand =
  (isEligible, editStep): CommandGenerator =>
  simulation => {
    const {app, random, model} = simulation;
    const target = random.pickItem(
      model.works
        .flatMap(work => work.steps.map(step => ({work, step})))
        .filter(isEligible),
    );
    return (
      target &&
      createSqlCommand(async () => {
        const key = {workId: target.work.id, stepId: target.step.id};
        await editStep({...simulation, ...target, key});
        target.work.updatedAt = app.clock.getNow().toISOString();
      })
    );
  };

const changeProgress = async ({app, key}, change) => {
  const {work} = await app.services.changeProgress(key, change);
  return work.steps.find(step => step.id === key.stepId);
};

const setModelProgress = ({app, step, today}, progress) => {
  if (step.morningProgress?.date !== today) {
    step.morningProgress = {date: today, progress: step.progress};
  }
  step.progress = progress;
  step.doneAt =
    progress === 100 ? (step.doneAt ?? app.clock.getNow().toISOString()) : null;
};

export const stepCommands: Record<string, CommandGenerator> = {
  changePercentage: defineStepCommand(
    target => !isTrackedByPages(target),
    async context => {
      const {random, step} = context;
      const progress = 5 * random.pickInteger(0, 20);
      const [change, expectedProgress] = random.pickItem([
        [{type: 'increase'}, Math.min(100, step.progress + 5)],
        [{type: 'decrease'}, Math.max(0, step.progress - 5)],
        [{type: 'finish'}, 100],
        [{type: 'set', progress}, progress],
      ]);
      await changeProgress(context, change);
      setModelProgress(context, expectedProgress);
      // A percentage supersedes the pages left over from hour mode.
      step.finishedPages = [];
    },
  ),

  togglePage: defineStepCommand(isTrackedByPages, async context => {
    const {random, work, step, today} = context;
    const pageNumber = random.pickInteger(1, work.pageCount);
    const {progress} = await changeProgress(context, {
      type: 'togglePage',
      pageNumber,
    });
    const pages = step.finishedPages.filter(
      page => page.pageNumber !== pageNumber,
    );
    if (pages.length === step.finishedPages.length) {
      pages.push({pageNumber, date: today});
    }
    step.finishedPages = pages.sort(
      (first, second) => first.pageNumber - second.pageNumber,
    );
    setModelProgress(context, progress);
  }),

  changeFinishedPageCount: defineStepCommand(
    isTrackedByPages,
    async context => {
      const type = context.random.pickItem(['increase', 'decrease', 'finish']);
      const savedStep = await changeProgress(context, {type});
      copyFields(context.step, savedStep, ['finishedPages']);
      setModelProgress(context, savedStep.progress);
    },
  ),

  finishAndUndo: defineStepCommand(
    ({step}) => step.progress < 100,
    async context => {
      const snapshot = cloneData(context.step);
      await changeProgress(context, {type: 'finish'});
      await changeProgress(context, {type: 'restore', snapshot});
      setModelProgress(context, snapshot.progress);
    },
  ),

  setStepDates: defineStepCommand(
    () => true,
    async ({app, random, work, step, key}) => {
      const startDate = generateDate(random, work.startDate, 50);
      const range = {startDate, endDate: generateDate(random, startDate, 10)};
      await app.services.setStepDates(key, range);
      Object.assign(step, range);
    },
  ),

  updateEstimate: defineStepCommand(
    ({work}) => work.planningMode === 'hours',
    async ({app, random, step, key}) => {
      const minutes = random.pickInteger(1, 600);
      await app.services.updateEstimate(key, () => minutes);
      step.estimate = {unit: step.estimate?.unit ?? 'total', minutes};
    },
  ),
};
