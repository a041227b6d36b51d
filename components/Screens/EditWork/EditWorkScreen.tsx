import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Work} from '../../../lib/Domain/entities';
import {getHighestFinishedPage} from '../../../lib/Domain/stepProgress';
import {
  applyWorkEdit,
  DEFAULT_PAGE_COUNT,
  needsPageCount,
  type WorkEdit,
} from '../../../lib/Domain/workEditing';
import {canReschedule} from '../../../lib/Domain/workSchedule';
import type {ScreenProps} from '../../App/routes';
import {SectionHeader} from '../../Common/SectionHeader';
import {FormScreen} from '../../Forms/FormScreen';
import {HourPlanningSection} from '../../Forms/HourPlanningSection';
import {WorkBasicsSection} from '../../Forms/WorkBasicsSection';
import {WorkDatesSection} from '../../Forms/WorkDatesSection';
import {isWorkFormValid, validateWorkForm} from '../../Forms/workForm';
import {useForm} from '../../Hooks/useForm';
import {useConfirmation} from '../../Hooks/useOverlays';
import {useRescheduleOffer} from '../../Hooks/useRescheduleOffer';
import {useDependencies, useServices} from '../../Hooks/useRuntime';
import {useToday} from '../../Hooks/useStoreState';
import {HourSummary} from '../../Features/HourSummary';
import {WorkGuard} from '../../Features/WorkGuard';
import {ColorPicker} from './ColorPicker';

const toWorkEdit = (work: Work): WorkEdit => ({
  title: work.title,
  category: work.category,
  colorId: work.colorId,
  startDate: work.startDate,
  submissionDate: work.submissionDate,
  eventDate: work.eventDate,
  bufferDays: work.bufferDays,
  planningMode: work.planningMode,
  pageCount: work.pageCount ?? DEFAULT_PAGE_COUNT,
  steps: work.steps,
});

const EditWork: FC<{work: Work}> = ({work}) => {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {editWork} = useServices();
  const requestConfirmation = useConfirmation();
  const offerReschedule = useRescheduleOffer();
  const form = useForm({initialValues: toWorkEdit(work)});
  const {values, changeValues} = form;
  const errors = validateWorkForm(values, useToday(), work);
  const isValid = isWorkFormValid(errors);
  const editedWork = isValid
    ? applyWorkEdit(work, values, clock.getNow())
    : null;

  const confirmPageRemoval = (): Promise<boolean> =>
    requestConfirmation({
      icon: 'pages',
      title: t('editWork.removePagesTitle'),
      message: t('editWork.removePagesMessage', {pageCount: values.pageCount}),
      confirmLabel: t('editWork.removePagesConfirm'),
      isDestructive: true,
    });

  const saveWork = (): void => {
    const removesFinishedPages =
      isValid &&
      needsPageCount(values) &&
      values.pageCount < getHighestFinishedPage(work);
    form.submit({
      isValid,
      confirmSave: removesFinishedPages ? confirmPageRemoval : undefined,
      save: () => editWork(work.id, values),
      onSaved: offerReschedule,
    });
  };

  const sectionProps = {values, errors, onChange: changeValues};
  return (
    <FormScreen title={t('editWork.title')} form={form} onSave={saveWork}>
      <WorkBasicsSection {...sectionProps} />
      <ColorPicker
        colorId={values.colorId}
        onChange={colorId => changeValues({colorId})}
      />
      <SectionHeader title={t('editWork.dates')} />
      <WorkDatesSection {...sectionProps} />
      <HourPlanningSection
        {...sectionProps}
        summary={
          editedWork?.planningMode === 'hours' &&
          canReschedule(editedWork) && <HourSummary work={editedWork} />
        }
      />
    </FormScreen>
  );
};

export const EditWorkScreen: FC<ScreenProps<'EditWork'>> = ({route}) => (
  <WorkGuard workId={route.params.workId}>
    {work => <EditWork work={work} />}
  </WorkGuard>
);
