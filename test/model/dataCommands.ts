import {addDays} from '../../lib/Domain/dates';
import {
  createDefaultSettings,
  INITIAL_RECORDS,
} from '../../lib/Domain/defaults';
import {LANGUAGES} from '../../lib/Domain/entities';
import {createIncomingFile} from '../fakes/fakeFiles';
import {exportToText, flushReminders, launchRuntime} from '../startTestRuntime';
import {
  generateDate,
  generateTemplateSteps,
  generateText,
  generateTime,
} from './inputs';
import {
  cloneData,
  createSqlCommand,
  type CommandGenerator,
  type Model,
  type Simulation,
} from './model';

export const createInitialModel = (): Model =>
  cloneData({
    ...INITIAL_RECORDS,
    settings: createDefaultSettings('en'),
    draft: null,
  });

/** Returns the content of the editor for a stored or a new note. */
const generateDraft = ({app, random, model}: Simulation) => {
  const work = random.pickItem(model.works);
  const noteIds = model.notes
    .filter(note => note.workId === work.id)
    .map(note => note.id);
  return {
    id: random.pickItem([...noteIds, app.createId()]),
    workId: work.id,
    stepId: random.pickItem([null, ...work.steps.map(step => step.id)]),
    text: random.createList(1, 3, () => generateText(random)).join('\n'),
  };
};

const saveRecord = (records, fields, creationFields) => {
  const record = records.find(({id}) => id === fields.id);
  if (record) {
    Object.assign(record, fields);
  } else {
    records.push({...fields, ...creationFields});
  }
};

const listCustomTemplateIds = ({templates}: Model) =>
  templates.filter(template => !template.builtIn).map(({id}) => id);

export const dataCommands: Record<string, CommandGenerator> = {
  saveNote: simulation =>
    simulation.model.works.length > 0 &&
    createSqlCommand(async () => {
      const {app, model} = simulation;
      const draft = generateDraft(simulation);
      await app.services.saveNote(draft);
      const now = app.clock.getNow().toISOString();
      saveRecord(model.notes, {...draft, updatedAt: now}, {createdAt: now});
    }),

  deleteNote: ({app, random, model}) =>
    model.notes.length > 0 &&
    createSqlCommand(async () => {
      const {id} = random.pickItem(model.notes);
      await app.services.deleteNote(id);
      model.notes = model.notes.filter(note => note.id !== id);
    }),

  saveNoteDraft: simulation =>
    simulation.model.works.length > 0 && {
      storages: ['keyValueStore'],
      async execute() {
        const {app, random, model} = simulation;
        const draft = random.pickItem([null, generateDraft(simulation)]);
        await app.services.saveNoteDraft(draft);
        model.draft = draft;
      },
    },

  saveTemplate: ({app, random, model}) =>
    createSqlCommand(async () => {
      const input = {
        id: random.pickItem([...listCustomTemplateIds(model), app.createId()]),
        name: generateText(random),
        steps: generateTemplateSteps(random),
      };
      await app.services.saveTemplate(cloneData(input));
      saveRecord(model.templates, input, {
        builtIn: false,
        createdAt: app.clock.getNow().toISOString(),
      });
    }),

  deleteTemplate: ({app, random, model}) =>
    listCustomTemplateIds(model).length > 0 &&
    createSqlCommand(async () => {
      const templateId = random.pickItem(listCustomTemplateIds(model));
      await app.services.deleteTemplate(templateId);
      model.templates = model.templates.filter(({id}) => id !== templateId);
      model.works
        .filter(work => work.templateId === templateId)
        .forEach(work => (work.templateId = null));
    }),

  updateWorkingHours: ({app, random, model, today}) =>
    createSqlCommand(async () => {
      const generateMinutes = () => random.pickItem([0, 30, 120, 960]);
      const changes = random.pickItem([
        {weekdayMinutes: [60, ...random.createList(6, 6, generateMinutes)]},
        {
          specialDayMinutes: Object.fromEntries(
            random.createList(0, 3, () => [
              generateDate(random, today, 20),
              generateMinutes(),
            ]),
          ),
        },
        {extraTimes: model.workingHours.extraTimes.slice(1)},
      ]);
      await app.services.updateWorkingHours(hours => ({
        ...hours,
        ...cloneData(changes),
      }));
      Object.assign(model.workingHours, changes);
    }),

  updateSettings: ({app, random, model}) => ({
    storages: ['keyValueStore'],
    async execute() {
      const changes = random.pickItem([
        {mascotEnabled: random.pickBoolean()},
        {language: random.pickItem(LANGUAGES)},
        {reminderTime: generateTime(random)},
        {reminderEnabled: false},
      ]);
      await app.services.updateSettings(changes);
      Object.assign(model.settings, changes);
    },
  }),

  enableReminders: ({app, random, model}) => ({
    storages: ['keyValueStore'],
    async execute() {
      app.reminders.setPermission(random.pickItem(['granted', 'denied']));
      await app.services.enableReminders();
      Object.assign(model.settings, {
        reminderEnabled: true,
        reminderOffered: true,
      });
    },
  }),

  shareCard: ({app}) => ({
    storages: ['files'],
    execute: () =>
      app.services.shareCard({pngBase64: 'AAAA', width: 1, height: 1}),
  }),

  exportData: simulation => ({
    storages: ['files'],
    async execute() {
      simulation.lastExport = {
        text: await exportToText(simulation.app),
        data: cloneData({...simulation.model, draft: undefined}),
      };
    },
  }),

  restoreBackup: ({app: {services}, model, lastExport}) =>
    lastExport && {
      storages: ['sqliteFile', 'keyValueStore'],
      async execute() {
        const file = createIncomingFile(lastExport.text);
        await services.restoreBackup(await services.readBackup(file));
        Object.assign(model, cloneData(lastExport.data));
      },
    },

  deleteAllData: ({app, model}) => ({
    storages: ['sqliteFile', 'keyValueStore'],
    async execute() {
      await app.services.deleteAllData();
      Object.assign(model, createInitialModel());
    },
  }),

  advanceDate: simulation => ({
    storages: [],
    async execute() {
      const {app, random, today} = simulation;
      simulation.today = addDays(today, random.pickInteger(1, 9));
      app.clock.setNow(simulation.today, generateTime(random));
      await app.refreshEnvironment();
      await flushReminders();
    },
  }),

  restartApp: simulation => ({
    storages: [],
    async execute() {
      await simulation.app.stop();
      simulation.app = await launchRuntime(simulation.app);
    },
  }),
};
