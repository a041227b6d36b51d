import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {countDaysInRange} from '../../../lib/Domain/dates';
import {sumWeightDays} from '../../../lib/Domain/effort';
import type {Work} from '../../../lib/Domain/entities';
import {countBufferDays, getWorkingWindow} from '../../../lib/Domain/schedule';
import {buildNewWork, type NewWorkInput} from '../../../lib/Domain/workEditing';
import {Notice} from '../../Common/Notice';
import {FieldErrorNotice} from '../../Forms/FieldErrorText';
import {HourPlanningSection} from '../../Forms/HourPlanningSection';
import type {WorkSectionProps} from '../../Forms/workForm';
import {usePlanningContext} from '../../Hooks/useStoreState';
import {HourSummary} from '../../Features/HourSummary';
import {SchedulePreview} from '../../Features/SchedulePreview';
import {TemplatePicker} from './TemplatePicker';

const PREVIEW_IDENTITY = {id: 'preview', createdAt: ''};

interface PlanSummaryProps {
  work: Work;
  onUseBuffer: () => void;
}

const PlanSummary: FC<PlanSummaryProps> = ({work, onUseBuffer}) => {
  const {t} = useTranslation();
  const count = countBufferDays(work);
  const actions =
    count > 0
      ? [{label: t('reschedule.useBuffer', {count}), onPress: onUseBuffer}]
      : [];
  const availableDays = countDaysInRange(getWorkingWindow(work));

  if (work.planningMode === 'hours') {
    return <HourSummary work={work} shortfallActions={actions} />;
  }
  switch (work.scheduleFit) {
    case 'normal':
      return null;
    case 'compressed':
      return (
        <Notice
          tone="warning"
          title={t('schedule.compressed')}
          message={t('schedule.compressedDetail', {
            neededDays: sumWeightDays(work.steps),
            availableDays,
          })}
          actions={actions}
        />
      );
    case 'overlapping':
      return (
        <Notice
          tone="danger"
          title={t('schedule.overlapping')}
          message={t('schedule.overlappingDetail', {
            stepCount: work.steps.length,
            count: availableDays,
          })}
          actions={actions}
        />
      );
  }
};

interface PlanPageProps extends WorkSectionProps {
  /** Null while any page is invalid. */
  input: NewWorkInput | null;
  templateId: string;
  onSelectTemplate: (templateId: string) => void;
}

export const PlanPage: FC<PlanPageProps> = ({
  input,
  templateId,
  onSelectTemplate,
  ...sectionProps
}) => {
  const context = usePlanningContext();
  const work = input && buildNewWork(input, PREVIEW_IDENTITY, context);
  return (
    <>
      {/* The submission date can pass at midnight while this page is open. */}
      <FieldErrorNotice error={sectionProps.errors.dates.submissionDate} />
      <TemplatePicker templateId={templateId} onSelect={onSelectTemplate} />
      <HourPlanningSection
        {...sectionProps}
        summary={
          work && (
            <PlanSummary
              work={work}
              onUseBuffer={() => sectionProps.onChange({bufferDays: 0})}
            />
          )
        }
      />
      {work && <SchedulePreview work={work} />}
    </>
  );
};
