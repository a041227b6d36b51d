import {addDays} from '../../lib/Domain/dates';
import {COLOR_IDS} from '../../lib/Domain/entities';
import {
  hasErrors,
  validateDeadline,
  validateWorkDates,
} from '../../lib/Domain/validation';
import {
  generateDate,
  generateTemplateStep,
  generateText,
  generateTime,
  generateWorkFields,
} from './inputs';
import {
  cloneData,
  copyFields,
  createSqlCommand,
  type CommandGenerator,
} from './model';

const NO_PROGRESS = {
  progress: 0,
  doneAt: null,
  finishedPages: [],
  morningProgress: null,
};

const replaceSteps = (model, work, steps) => {
  work.steps = steps;
  model.notes
    .filter(note => note.workId === work.id)
    .filter(note => !steps.some(step => step.id === note.stepId))
    .forEach(note => (note.stepId = null));
};

export const workCommands: Record<string, CommandGenerator> = {
  createWork: ({app, random, model, today}) =>
    model.works.length < 4 &&
    createSqlCommand(async () => {
      const template = random.pickItem(model.templates);
      const fields = {
        ...generateWorkFields(random, today),
        templateId: template.id,
      };
      const pageCount = random.pickInteger(1, 12);
      const work = await app.services.createWork({
        ...fields,
        pageCount,
        steps: cloneData(template.steps),
      });
      const hasPages =
        fields.planningMode === 'hours' &&
        template.steps.some(step => step.estimate?.unit === 'page');
      model.works.push(
        cloneData({
          ...work,
          ...fields,
          status: 'active',
          pageCount: hasPages ? pageCount : null,
          steps: template.steps.map((step, index) => ({
            ...work.steps[index],
            ...step,
            ...NO_PROGRESS,
          })),
        }),
      );
    }),

  editWork({app, random, model, today}) {
    const work = random.pickItem(model.works);
    const fields = {
      ...generateWorkFields(random, today),
      colorId: random.pickItem(COLOR_IDS),
    };
    return (
      work &&
      !hasErrors(validateWorkDates(fields, today, work)) &&
      createSqlCommand(async () => {
        const pageCount = random.pickItem([
          work.pageCount ?? 8,
          random.pickInteger(1, 12),
        ]);
        const update = await app.services.editWork(work.id, {
          ...fields,
          pageCount,
          steps: cloneData(work.steps),
        });
        const previousPageCount = work.pageCount;
        if (fields.submissionDate !== work.submissionDate) {
          copyFields(work, update.work, ['deadlines']);
        }
        Object.assign(work, fields, {updatedAt: update.work.updatedAt});
        work.steps.forEach((step, index) => {
          if (work.planningMode === 'hours' && step.estimate?.unit === 'page') {
            work.pageCount = pageCount;
            const isRecounted =
              pageCount !== previousPageCount && step.finishedPages.length > 0;
            copyFields(
              step,
              update.work.steps[index],
              isRecounted ? Object.keys(NO_PROGRESS) : ['finishedPages'],
            );
          }
        });
      })
    );
  },

  editSteps({app, random, model}) {
    const work = random.pickItem(model.works);
    return (
      work &&
      createSqlCommand(async () => {
        const generateOutline = () =>
          generateTemplateStep(random, work.pageCount !== null);
        const steps = work.steps
          .filter(() => random.pickBoolean(80))
          .slice(0, 19)
          .map(step => ({
            ...step,
            ...(random.pickBoolean(30) && generateOutline()),
          }));
        steps.push({id: app.createId(), ...generateOutline()});
        if (random.pickBoolean()) {
          steps.reverse();
        }
        const update = await app.services.editSteps(work.id, cloneData(steps));
        copyFields(work, update.work, ['pageCount', 'updatedAt']);
        replaceSteps(
          model,
          work,
          steps.map((step, index) => {
            const {startDate, endDate, finishedPages} =
              update.work.steps[index];
            return cloneData({
              ...NO_PROGRESS,
              startDate,
              endDate,
              ...step,
              finishedPages,
            });
          }),
        );
      })
    );
  },

  deleteStep({app, random, model}) {
    const work = random.pickItem(model.works);
    return (
      work?.steps.length > 1 &&
      createSqlCommand(async () => {
        const stepId = random.pickItem(work.steps).id;
        await app.services.deleteStep({workId: work.id, stepId});
        replaceSteps(
          model,
          work,
          work.steps.filter(step => step.id !== stepId),
        );
        work.updatedAt = app.clock.getNow().toISOString();
        if (!work.steps.some(step => step.estimate?.unit === 'page')) {
          work.pageCount = null;
        }
      })
    );
  },

  editDeadlines({app, random, model, today}) {
    const work = random.pickItem(model.works);
    const firstDate = generateDate(random, today, 15);
    const deadlines = random.createList(0, 5, index => ({
      id: work?.deadlines[index]?.id ?? app.createId(),
      name: generateText(random),
      date: addDays(firstDate, 2 * index),
      time: random.pickItem([null, generateTime(random)]),
      isTarget: false,
    }));
    const target = random.pickItem(deadlines);
    if (target) {
      target.isTarget = true;
    }
    return (
      work &&
      !deadlines.some(deadline =>
        hasErrors(validateDeadline(deadline, work, today)),
      ) &&
      createSqlCommand(async () => {
        await app.services.editDeadlines(
          work.id,
          cloneData(deadlines).reverse(),
        );
        work.deadlines = deadlines;
        work.submissionDate = target?.date ?? work.submissionDate;
        work.updatedAt = app.clock.getNow().toISOString();
      })
    );
  },

  setWorkStatus({app, random, model}) {
    const work = random.pickItem(model.works);
    return (
      work &&
      createSqlCommand(async () => {
        const status =
          work.status === 'active'
            ? random.pickItem(['completed', 'archived'])
            : 'active';
        const update = await app.services.setWorkStatus(work.id, status);
        work.status = status;
        work.updatedAt = app.clock.getNow().toISOString();
        work.steps.forEach((step, index) => {
          if (status === 'completed' && step.progress < 100) {
            Object.assign(step, {progress: 100, doneAt: work.updatedAt});
            copyFields(step, update.work.steps[index], [
              'finishedPages',
              'morningProgress',
            ]);
          }
        });
      })
    );
  },

  deleteWork({app, random, model}) {
    const work = random.pickItem(model.works);
    return (
      work &&
      createSqlCommand(async () => {
        await app.services.deleteWork(work.id);
        model.works = model.works.filter(other => other !== work);
        model.notes = model.notes.filter(note => note.workId !== work.id);
      })
    );
  },
};
