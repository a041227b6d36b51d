import {listRescheduleOptions} from '../../lib/Domain/rescheduleOptions';
import {hasErrors, validateWorkDates} from '../../lib/Domain/validation';
import {canReschedule} from '../../lib/Domain/workSchedule';
import {generateDate} from './inputs';
import {
  cloneData,
  copyFields,
  createSqlCommand,
  type CommandGenerator,
  type Simulation,
} from './model';

const STEP_DATE_FIELDS = ['startDate', 'endDate'];

const listOfferedOptions = ({random, model, today}: Simulation, work) => {
  const options = listRescheduleOptions(work, {...model, today});
  const dates = {
    submissionDate: generateDate(random, today, 45),
    eventDate: random.pickItem([work.eventDate, null]),
  };
  return hasErrors(validateWorkDates({...work, ...dates}, today, work))
    ? options
    : [...options, {type: 'pickDate', ...dates}];
};

const applyOption = ({app, model}: Simulation, work, option, extraTimeId) => {
  const savedWork = app.store.getState().works.find(({id}) => id === work.id);
  copyFields(work, savedWork, ['scheduleFit', 'updatedAt']);
  work.steps.forEach((step, index) => {
    if (step.progress < 100) {
      copyFields(step, savedWork.steps[index], STEP_DATE_FIELDS);
    }
  });
  switch (option.type) {
    case 'useBuffer':
      work.bufferDays = 0;
      break;
    case 'addTime':
      model.workingHours.extraTimes.push({
        ...option.extraTime,
        id: extraTimeId,
      });
      break;
    case 'moveToDeadline':
      work.submissionDate = option.deadline.date;
      work.deadlines.forEach(deadline => {
        deadline.isTarget = deadline.id === option.deadline.id;
      });
      break;
    case 'pickDate':
      copyFields(work, option, ['submissionDate', 'eventDate']);
      copyFields(work, savedWork, ['deadlines']);
      break;
  }
};

const createUndoCommand = (
  {app, model}: Simulation,
  work,
  previousWork,
  undoState,
) =>
  createSqlCommand(async () => {
    await app.services.undoReschedule(undoState);
    copyFields(work, previousWork, [
      'submissionDate',
      'eventDate',
      'bufferDays',
      'scheduleFit',
      'deadlines',
    ]);
    work.updatedAt = app.clock.getNow().toISOString();
    for (const step of work.steps) {
      const previousStep = previousWork.steps.find(({id}) => id === step.id);
      copyFields(step, previousStep ?? step, STEP_DATE_FIELDS);
    }
    model.workingHours.extraTimes = model.workingHours.extraTimes.filter(
      ({id}) => id !== undoState.extraTimeId,
    );
  });

export const rescheduleCommands: Record<string, CommandGenerator> = {
  rescheduleWork(simulation) {
    const {app, random, model} = simulation;
    const work = random.pickItem(model.works.filter(canReschedule));
    const option =
      work && random.pickItem(listOfferedOptions(simulation, work));
    return (
      option &&
      createSqlCommand(async () => {
        const undoState = await app.services.rescheduleWork(
          work.id,
          cloneData(option),
        );
        simulation.pendingUndo = createUndoCommand(
          simulation,
          work,
          cloneData(work),
          undoState,
        );
        applyOption(simulation, work, option, undoState.extraTimeId);
      })
    );
  },

  undoReschedule: ({pendingUndo}) => pendingUndo,
};
