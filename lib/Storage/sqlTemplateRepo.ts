import type {Template} from '../Domain/entities';
import {groupByKey} from '../Domain/lists';
import type {TemplateRepo} from '../Interfaces/Repositories';
import type {SqlDriver, SqlStatement} from '../Interfaces/SqlDriver';
import {buildDelete, buildInsert, buildUpsert} from './statements';
import {
  readEstimate,
  toStepDefinitionRow,
  type StepDefinitionRow,
} from './stepRows';

type TemplateRow = Pick<Template, 'id' | 'name' | 'createdAt'> & {
  builtIn: number;
};
type TemplateStepRow = StepDefinitionRow & {templateId: string};

export const buildTemplateStatements = ({
  id,
  name,
  builtIn,
  createdAt,
  steps,
}: Template): SqlStatement[] => [
  buildUpsert('templates', {id, name, builtIn: Number(builtIn), createdAt}),
  buildDelete('templateSteps', {templateId: id}),
  ...steps.map((step, position) =>
    buildInsert('templateSteps', {
      templateId: id,
      ...toStepDefinitionRow(step, position),
    }),
  ),
];

export const createSqlTemplateRepo = (driver: SqlDriver): TemplateRepo => ({
  async loadAll() {
    const [templateRows, stepRows] = await Promise.all([
      driver.query<TemplateRow>('SELECT * FROM templates ORDER BY sequence'),
      driver.query<TemplateStepRow>(
        'SELECT * FROM templateSteps ORDER BY templateId, position',
      ),
    ]);
    const stepsByTemplateId = groupByKey(stepRows, row => row.templateId);
    return templateRows.map(({id, name, builtIn, createdAt}) => ({
      id,
      name,
      builtIn: builtIn === 1,
      steps: (stepsByTemplateId.get(id) ?? []).map(row => ({
        name: row.name,
        weightDays: row.weightDays,
        estimate: readEstimate(row),
      })),
      createdAt,
    }));
  },
  save: template => driver.executeBatch(buildTemplateStatements(template)),
  delete: id => driver.executeBatch([buildDelete('templates', {id})]),
});
