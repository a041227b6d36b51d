import type {Template} from '../Domain/entities';
import {findById, removeById, upsertById} from '../Domain/lists';
import {templateSchema} from '../Domain/schemas';
import {isBuiltInTemplateId} from '../Domain/templates';
import type {ServiceContext} from './serviceContext';

export interface TemplateService {
  /** Creates the custom template, or replaces the one that has the same `id`. */
  saveTemplate(input: Pick<Template, 'id' | 'name' | 'steps'>): Promise<void>;
  deleteTemplate(templateId: string): Promise<void>;
}

export const createTemplateService = ({
  store,
  database,
  clock,
  enqueueWrite,
}: ServiceContext): TemplateService => ({
  saveTemplate: input =>
    enqueueWrite(async () => {
      const {templates} = store.getState();
      const createdAt =
        findById(templates, input.id)?.createdAt ??
        clock.getNow().toISOString();
      const template = templateSchema.parse({
        ...input,
        builtIn: false,
        createdAt,
      });
      await database.templateRepo.save(template);
      store.setState({templates: upsertById(templates, template)});
    }),

  deleteTemplate: templateId =>
    enqueueWrite(async () => {
      if (isBuiltInTemplateId(templateId)) {
        throw new Error(`Template ${templateId} is built in`);
      }
      await database.templateRepo.delete(templateId);
      store.setState(({templates, works}) => ({
        templates: removeById(templates, templateId),
        works: works.map(work =>
          work.templateId === templateId ? {...work, templateId: null} : work,
        ),
      }));
    }),
});
