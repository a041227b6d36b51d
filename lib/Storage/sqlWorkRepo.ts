import type {Deadline, FinishedPage, Step, Work} from '../Domain/entities';
import {findById, groupByKey} from '../Domain/lists';
import type {WorkChange, WorkRepo} from '../Interfaces/Repositories';
import type {SqlDriver, SqlStatement} from '../Interfaces/SqlDriver';
import {buildWorkingHoursStatements} from './sqlWorkingHoursRepo';
import {buildDelete, buildInsert, buildUpsert} from './statements';
import {fromStepRow, toStepRow, type StepRow} from './stepRows';

type WorkRow = Omit<Work, 'steps' | 'deadlines'>;
type PageRow = FinishedPage & {stepId: string};
type DeadlineRow = Omit<Deadline, 'isTarget'> & {
  workId: string;
  isTarget: number;
};

// Records are immutable, so a record with the same identity needs no write.

const buildPageStatements = (
  step: Step,
  previousPages: FinishedPage[],
): SqlStatement[] => {
  const pageSet = new Set(step.finishedPages);
  const previousPageSet = new Set(previousPages);
  return [
    ...previousPages
      .filter(page => !pageSet.has(page))
      .map(({pageNumber}) =>
        buildDelete('finishedPages', {stepId: step.id, pageNumber}),
      ),
    ...step.finishedPages
      .filter(page => !previousPageSet.has(page))
      .map(page => buildInsert('finishedPages', {stepId: step.id, ...page})),
  ];
};

const buildStepStatements = (
  work: Work,
  previousSteps: Step[],
): SqlStatement[] => [
  ...previousSteps
    .filter(({id}) => !findById(work.steps, id))
    .map(({id}) => buildDelete('steps', {id})),
  ...work.steps.flatMap((step, position) => {
    if (step === previousSteps[position]) {
      return [];
    }
    const previousPages = findById(previousSteps, step.id)?.finishedPages ?? [];
    return [
      buildUpsert('steps', toStepRow(work.id, step, position)),
      ...buildPageStatements(step, previousPages),
    ];
  }),
];

const buildDeadlineStatements = ({
  id: workId,
  deadlines,
}: Work): SqlStatement[] => [
  buildDelete('deadlines', {workId}),
  ...deadlines.map(deadline =>
    buildInsert('deadlines', {
      ...deadline,
      workId,
      isTarget: Number(deadline.isTarget),
    }),
  ),
];

const pickWorkColumns = (work: WorkRow): WorkRow => ({
  id: work.id,
  title: work.title,
  category: work.category,
  colorId: work.colorId,
  status: work.status,
  startDate: work.startDate,
  submissionDate: work.submissionDate,
  eventDate: work.eventDate,
  bufferDays: work.bufferDays,
  templateId: work.templateId,
  scheduleFit: work.scheduleFit,
  planningMode: work.planningMode,
  pageCount: work.pageCount,
  createdAt: work.createdAt,
  updatedAt: work.updatedAt,
});

export const buildWorkStatements = ({
  work,
  previousWork,
  workingHours,
}: WorkChange): SqlStatement[] => [
  buildUpsert('works', pickWorkColumns(work)),
  ...buildStepStatements(work, previousWork?.steps ?? []),
  ...(work.deadlines === previousWork?.deadlines
    ? []
    : buildDeadlineStatements(work)),
  ...(workingHours ? buildWorkingHoursStatements(workingHours) : []),
];

const fromDeadlineRow = ({
  id,
  name,
  date,
  time,
  isTarget,
}: DeadlineRow): Deadline => ({
  id,
  name,
  date,
  time,
  isTarget: isTarget === 1,
});

export const createSqlWorkRepo = (driver: SqlDriver): WorkRepo => ({
  async loadAll() {
    const [workRows, stepRows, pageRows, deadlineRows] = await Promise.all([
      driver.query<WorkRow>('SELECT * FROM works ORDER BY sequence'),
      driver.query<StepRow>('SELECT * FROM steps ORDER BY workId, position'),
      driver.query<PageRow>(
        'SELECT * FROM finishedPages ORDER BY stepId, pageNumber',
      ),
      driver.query<DeadlineRow>('SELECT * FROM deadlines ORDER BY sequence'),
    ]);
    const stepsByWorkId = groupByKey(stepRows, row => row.workId);
    const pagesByStepId = groupByKey(pageRows, row => row.stepId);
    const deadlinesByWorkId = groupByKey(deadlineRows, row => row.workId);
    return workRows.map(workRow => ({
      ...pickWorkColumns(workRow),
      steps: (stepsByWorkId.get(workRow.id) ?? []).map(row =>
        fromStepRow(row, pagesByStepId.get(row.id) ?? []),
      ),
      deadlines: (deadlinesByWorkId.get(workRow.id) ?? []).map(fromDeadlineRow),
    }));
  },
  save: change => driver.executeBatch(buildWorkStatements(change)),
  delete: id => driver.executeBatch([buildDelete('works', {id})]),
});
