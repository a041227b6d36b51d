import type {FC} from 'react';
import type {Step, Work} from '../../lib/Domain/entities';
import {ProgressRing} from '../Common/ProgressRing';
import {
  SUMMARY_MARKER_SIZE,
  SummaryRow,
  type SummaryRowProps,
} from '../Common/SummaryRow';
import {useAppNavigation} from '../Hooks/useAppNavigation';
import {useWorkTint} from './useWorkTint';

export type WorkSummary = Pick<Work, 'id' | 'title' | 'colorId' | 'status'>;

interface StepRowProps extends Pick<
  SummaryRowProps,
  'badge' | 'detail' | 'action'
> {
  work: WorkSummary;
  step: Step;
}

/** A step among the steps of other works. It opens Step Detail. */
export const StepRow: FC<StepRowProps> = ({work, step, ...rowProps}) => {
  const navigation = useAppNavigation();
  const tint = useWorkTint(work);
  return (
    <SummaryRow
      {...rowProps}
      marker={
        <ProgressRing
          label={step.name}
          progress={step.progress}
          tint={tint}
          size={SUMMARY_MARKER_SIZE}
        />
      }
      markerLabel={`${step.progress}%`}
      title={step.name}
      caption={work.title}
      onPress={() =>
        navigation.navigate('StepDetail', {workId: work.id, stepId: step.id})
      }
    />
  );
};
