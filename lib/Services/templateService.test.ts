import {buildTemplate, buildWork} from '../../test/builders';
import {startTestRuntime} from '../../test/startTestRuntime';
import {BUILT_IN_TEMPLATES} from '../Domain/templates';

const steps = [{name: 'Fold', weightDays: 1, estimate: null}];

test('adds a trimmed custom template after the built-in ones', async () => {
  const app = await startTestRuntime();

  await app.services.saveTemplate({id: 'zine', name: ' Zine ', steps});

  expect((await app.loadCommittedData()).templates).toMatchObject([
    ...BUILT_IN_TEMPLATES,
    {id: 'zine', name: 'Zine', builtIn: false, steps},
  ]);
});

test('an edit replaces the template and keeps its createdAt', async () => {
  const template = buildTemplate({id: 'zine'});
  const app = await startTestRuntime({templates: [template]});

  await app.services.saveTemplate({id: 'zine', name: 'Zine', steps});

  expect((await app.loadCommittedData()).templates).toEqual([
    ...BUILT_IN_TEMPLATES,
    {...template, name: 'Zine', steps},
  ]);
});

test.each([0, 21])('rejects a template with %i steps', async stepCount => {
  const {services} = await startTestRuntime();

  await expect(
    services.saveTemplate({
      id: 'zine',
      name: 'Zine',
      steps: Array(stepCount).fill(steps[0]),
    }),
  ).rejects.toThrow('steps');
});

test('deleting a template changes only templateId on its works', async () => {
  const work = buildWork({templateId: 'zine'});
  const otherWork = buildWork({templateId: BUILT_IN_TEMPLATES[0].id});
  const app = await startTestRuntime({
    templates: [buildTemplate({id: 'zine'})],
    works: [work, otherWork],
  });

  await app.services.deleteTemplate('zine');

  expect(app.store.getState().works).toEqual([
    {...work, templateId: null},
    otherWork,
  ]);
});

test('a built-in template cannot be overwritten', async () => {
  const {services} = await startTestRuntime();

  await expect(
    services.saveTemplate({id: BUILT_IN_TEMPLATES[0].id, name: 'Mine', steps}),
  ).rejects.toThrow('builtIn does not match id');
});

test('a built-in template cannot be deleted', async () => {
  const {services} = await startTestRuntime();

  await expect(
    services.deleteTemplate(BUILT_IN_TEMPLATES[0].id),
  ).rejects.toThrow('is built in');
});
