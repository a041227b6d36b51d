import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StepOutline} from '../../../lib/Domain/entities';
import {MAX_LENGTH} from '../../../lib/Domain/limits';
import {findById} from '../../../lib/Domain/lists';
import {validateText} from '../../../lib/Domain/validation';
import type {TemplateSource} from '../../App/routes';
import {createBlankStep, toStepOutlines} from '../../Forms/stepOutlines';
import {useForm, type Form} from '../../Hooks/useForm';
import {useDependencies} from '../../Hooks/useRuntime';
import {useStoreState, useTemplates} from '../../Hooks/useStoreState';

interface TemplateValues {
  id: string;
  name: string;
  steps: StepOutline[];
}

export const useTemplateForm = (
  source: TemplateSource,
): Form<TemplateValues> => {
  const {t} = useTranslation();
  const {createId} = useDependencies();
  const templates = useTemplates();
  const works = useStoreState(state => state.works);

  const [initialValues] = useState((): TemplateValues => {
    const template =
      'templateId' in source
        ? findById(templates, source.templateId)
        : undefined;
    const work =
      source.type === 'work' ? findById(works, source.workId) : undefined;
    if (template && source.type === 'edit') {
      return {
        id: template.id,
        name: template.name,
        steps: toStepOutlines(template.steps),
      };
    }
    if (template) {
      return {
        id: createId(),
        name: t('templates.copyName', {name: template.name}),
        steps: toStepOutlines(template.steps),
      };
    }
    if (work) {
      return {
        id: createId(),
        // A title can be longer than a template name.
        name: validateText(work.title, MAX_LENGTH.templateName)
          ? ''
          : work.title,
        steps: toStepOutlines(work.steps),
      };
    }
    return {id: createId(), name: '', steps: [createBlankStep(createId())]};
  });

  return useForm({initialValues});
};
