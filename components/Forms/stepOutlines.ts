import type {StepOutline, TemplateStep} from '../../lib/Domain/entities';
import {hasErrors, validateStep} from '../../lib/Domain/validation';

/** The ids identify the rows of a form and are never stored. */
export const toStepOutlines = (steps: TemplateStep[]): StepOutline[] =>
  steps.map(({name, weightDays, estimate}, index) => ({
    id: `row-${index}`,
    name,
    weightDays,
    estimate,
  }));

export const createBlankStep = (id: string): StepOutline => ({
  id,
  name: '',
  weightDays: 1,
  estimate: null,
});

export const areStepsValid = (steps: StepOutline[]): boolean =>
  !steps.map(validateStep).some(hasErrors);
