import fc from 'fast-check';
import {MAX_LENGTH} from '../../lib/Domain/limits';
import {validateText} from '../../lib/Domain/validation';
import {buildStep, buildWork} from '../builders';
import {createIncomingFile} from '../fakes/fakeFiles';
import {exportToText, startTestRuntime} from '../startTestRuntime';
import {generateCommand, startSimulation} from './simulation';

/** Exports from `sourceApp` and returns what a new install stores after restoring the file. */
const transferToNewInstall = async sourceApp => {
  const file = createIncomingFile(await exportToText(sourceApp));
  const {services, loadCommittedData} = await startTestRuntime({
    language: 'ja',
  });
  await services.restoreBackup(await services.readBackup(file));
  return loadCommittedData();
};

test('export, then restore, reproduces the data of any sequence of operations', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.noShrink(fc.integer({min: 1, max: 2 ** 31 - 2})),
      fc.nat({max: 150}),
      async (seed, operationCount) => {
        const simulation = await startSimulation(seed);
        for (let index = 0; index < operationCount; index++) {
          await generateCommand(simulation).execute();
        }

        expect(await transferToNewInstall(simulation.app)).toEqual(
          await simulation.app.loadCommittedData(),
        );
      },
    ),
    {numRuns: 50},
  );
});

test('export, then restore, reproduces any text that the forms accept', async () => {
  const unit = fc.oneof(
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    fc.constantFrom('\0', '\r', '\n', '\t', ' ', '\ufeff', '\u2028', '"', '\\'),
  );
  const validText = fc
    .string({unit})
    .filter(text => !validateText(text, MAX_LENGTH.stepName));

  await fc.assert(
    fc.asyncProperty(validText, async text => {
      const app = await startTestRuntime();
      const work = await app.services.createWork(
        buildWork({title: text, steps: [buildStep({name: text})]}),
      );
      await app.services.saveNote({
        id: 'note',
        workId: work.id,
        stepId: null,
        text,
      });

      expect(await transferToNewInstall(app)).toEqual(app.getPublishedData());
    }),
    {numRuns: 50},
  );
});
