import {useRef} from 'react';
import type {StepOutline} from '../../../lib/Domain/entities';
import {requireById} from '../../../lib/Domain/lists';
import {SUGGESTED_TEMPLATES} from '../../../lib/Domain/templates';
import {
  DEFAULT_BUFFER_DAYS,
  DEFAULT_PAGE_COUNT,
  type WorkInput,
} from '../../../lib/Domain/workEditing';
import {toStepOutlines} from '../../Forms/stepOutlines';
import type {WorkFormValues} from '../../Forms/workForm';
import {useForm, type Form} from '../../Hooks/useForm';
import {useTemplates, useToday} from '../../Hooks/useStoreState';

interface TemplateValues {
  templateId: string;
  steps: StepOutline[];
}

interface WizardForm {
  form: Form<WorkFormValues & TemplateValues>;
  changeValues: (changes: Partial<WorkInput>) => void;
  selectTemplate: (templateId: string) => void;
}

/** The template follows the category until the user picks one. */
export const useWizardForm = (
  onSystemBack: (() => void) | undefined,
): WizardForm => {
  const today = useToday();
  const templates = useTemplates();
  const isTemplatePicked = useRef(false);

  const getTemplateValues = (templateId: string): TemplateValues => ({
    templateId,
    steps: toStepOutlines(requireById(templates, templateId).steps),
  });

  const form = useForm<WorkFormValues & TemplateValues>({
    onSystemBack,
    initialValues: {
      title: '',
      category: 'fanBook',
      startDate: today,
      submissionDate: null,
      eventDate: null,
      bufferDays: DEFAULT_BUFFER_DAYS,
      planningMode: 'days',
      pageCount: DEFAULT_PAGE_COUNT,
      ...getTemplateValues(SUGGESTED_TEMPLATES.fanBook.id),
    },
  });

  // Reapplying the current template would reset the edited estimates.
  const applyTemplate = (templateId: string): void => {
    if (templateId !== form.values.templateId) {
      form.changeValues(getTemplateValues(templateId));
    }
  };

  return {
    form,
    changeValues(changes) {
      form.changeValues(changes);
      if (changes.category && !isTemplatePicked.current) {
        applyTemplate(SUGGESTED_TEMPLATES[changes.category].id);
      }
    },
    selectTemplate(templateId) {
      isTemplatePicked.current = true;
      applyTemplate(templateId);
    },
  };
};
