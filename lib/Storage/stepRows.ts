import type {
  Estimate,
  EstimateUnit,
  FinishedPage,
  Step,
  TemplateStep,
} from '../Domain/entities';

/** The columns that `steps` and `templateSteps` have in common. */
export type StepDefinitionRow = Pick<Step, 'name' | 'weightDays'> & {
  position: number;
  estimateUnit: EstimateUnit | null;
  estimateMinutes: number | null;
};

export type StepRow = StepDefinitionRow &
  Pick<Step, 'id' | 'startDate' | 'endDate' | 'progress' | 'doneAt'> & {
    workId: string;
    morningDate: string | null;
    morningProgress: number | null;
  };

export const toStepDefinitionRow = (
  step: TemplateStep,
  position: number,
): StepDefinitionRow => ({
  position,
  name: step.name,
  weightDays: step.weightDays,
  estimateUnit: step.estimate?.unit ?? null,
  estimateMinutes: step.estimate?.minutes ?? null,
});

export const readEstimate = (row: StepDefinitionRow): Estimate | null =>
  row.estimateUnit === null || row.estimateMinutes === null
    ? null
    : {unit: row.estimateUnit, minutes: row.estimateMinutes};

export const toStepRow = (
  workId: string,
  step: Step,
  position: number,
): StepRow => ({
  id: step.id,
  workId,
  ...toStepDefinitionRow(step, position),
  startDate: step.startDate,
  endDate: step.endDate,
  progress: step.progress,
  doneAt: step.doneAt,
  morningDate: step.morningProgress?.date ?? null,
  morningProgress: step.morningProgress?.progress ?? null,
});

export const fromStepRow = (row: StepRow, pageRows: FinishedPage[]): Step => ({
  id: row.id,
  name: row.name,
  weightDays: row.weightDays,
  estimate: readEstimate(row),
  startDate: row.startDate,
  endDate: row.endDate,
  progress: row.progress,
  doneAt: row.doneAt,
  finishedPages: pageRows.map(({pageNumber, date}) => ({pageNumber, date})),
  morningProgress:
    row.morningDate === null || row.morningProgress === null
      ? null
      : {date: row.morningDate, progress: row.morningProgress},
});
