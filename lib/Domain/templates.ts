import type {Category, Estimate, Template, TemplateStep} from './entities';
import {findById} from './lists';

/** The stored names of built-in templates and steps, which are also translation keys. */
export type BuiltInName =
  | 'Full-colour book'
  | 'Monochrome comic'
  | 'Illustration'
  | 'Goods'
  | 'Storyboard'
  | 'Line art'
  | 'Colouring'
  | 'Print files'
  | 'Pencils'
  | 'Inking'
  | 'Tones'
  | 'Rough'
  | 'Finish'
  | 'Design';

const defineStep = (
  name: BuiltInName,
  weightDays: number,
  estimate: Estimate,
): TemplateStep => ({name, weightDays, estimate});

const defineTemplate = (
  id: string,
  name: BuiltInName,
  steps: TemplateStep[],
): Template => ({
  id,
  name,
  builtIn: true,
  steps,
  createdAt: '2025-01-01T00:00:00.000Z',
});

const FULL_COLOR_BOOK = defineTemplate(
  '00000000-0000-4000-8000-000000000001',
  'Full-colour book',
  [
    defineStep('Storyboard', 7, {unit: 'page', minutes: 30}),
    defineStep('Line art', 10, {unit: 'page', minutes: 150}),
    defineStep('Colouring', 14, {unit: 'page', minutes: 210}),
    defineStep('Print files', 3, {unit: 'total', minutes: 180}),
  ],
);

const MONOCHROME_COMIC = defineTemplate(
  '00000000-0000-4000-8000-000000000002',
  'Monochrome comic',
  [
    defineStep('Storyboard', 7, {unit: 'page', minutes: 30}),
    defineStep('Pencils', 7, {unit: 'page', minutes: 90}),
    defineStep('Inking', 10, {unit: 'page', minutes: 120}),
    defineStep('Tones', 7, {unit: 'page', minutes: 90}),
    defineStep('Print files', 3, {unit: 'total', minutes: 180}),
  ],
);

const ILLUSTRATION = defineTemplate(
  '00000000-0000-4000-8000-000000000003',
  'Illustration',
  [
    defineStep('Rough', 2, {unit: 'total', minutes: 120}),
    defineStep('Line art', 4, {unit: 'total', minutes: 240}),
    defineStep('Colouring', 5, {unit: 'total', minutes: 360}),
    defineStep('Finish', 2, {unit: 'total', minutes: 120}),
  ],
);

const GOODS = defineTemplate('00000000-0000-4000-8000-000000000004', 'Goods', [
  defineStep('Design', 5, {unit: 'total', minutes: 240}),
  defineStep('Line art', 3, {unit: 'total', minutes: 180}),
  defineStep('Colouring', 4, {unit: 'total', minutes: 240}),
  defineStep('Print files', 2, {unit: 'total', minutes: 120}),
]);

export const BUILT_IN_TEMPLATES = [
  FULL_COLOR_BOOK,
  MONOCHROME_COMIC,
  ILLUSTRATION,
  GOODS,
];

export const SUGGESTED_TEMPLATES: Record<Category, Template> = {
  fanBook: FULL_COLOR_BOOK,
  comic: MONOCHROME_COMIC,
  illustration: ILLUSTRATION,
  goods: GOODS,
  other: FULL_COLOR_BOOK,
};

export const isBuiltInTemplateId = (templateId: string): boolean =>
  findById(BUILT_IN_TEMPLATES, templateId) !== undefined;

export const listCustomTemplates = (templates: Template[]): Template[] =>
  templates.filter(template => !template.builtIn);

export const localizeTemplate = (
  template: Template,
  translateName: (name: BuiltInName) => string,
): Template =>
  template.builtIn
    ? {
        ...template,
        name: translateName(template.name as BuiltInName),
        steps: template.steps.map(step => ({
          ...step,
          name: translateName(step.name as BuiltInName),
        })),
      }
    : template;
