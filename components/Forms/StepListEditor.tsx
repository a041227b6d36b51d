import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Sortable from 'react-native-sortables';
import {getStepWeight} from '../../lib/Domain/effort';
import type {StepOutline} from '../../lib/Domain/entities';
import {BOUNDS} from '../../lib/Domain/limits';
import {moveItem, removeById, upsertById} from '../../lib/Domain/lists';
import {sumNumbers} from '../../lib/Domain/numbers';
import type {FieldError} from '../../lib/Domain/validation';
import {layout} from '../../styles/layout';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';
import {AppText, Caption} from '../Common/AppText';
import {Button} from '../Common/Button';
import type {ScrollRef} from '../Common/Screen';
import {WeightBar} from '../Common/WeightBar';
import {useFormatters} from '../Hooks/useFormatters';
import {useDependencies} from '../Hooks/useRuntime';
import {StepEditorRow, type StepPlanning} from './StepEditorRow';
import {createBlankStep} from './stepOutlines';

interface StepListEditorProps {
  steps: StepOutline[];
  planning: StepPlanning;
  tint: string;
  scrollRef: ScrollRef;
  filterError: (error: FieldError | null) => FieldError | null;
  onChange: (steps: StepOutline[]) => void;
}

export const StepListEditor: FC<StepListEditorProps> = ({
  steps,
  planning,
  tint,
  scrollRef,
  filterError,
  onChange,
}) => {
  const {t} = useTranslation();
  const {formatEffort} = useFormatters();
  const {createId} = useDependencies();
  // A weight is NaN while its field holds text that is not a number.
  const weights = steps.map(step => getStepWeight(planning, step) || 0);
  const totalWeight = sumNumbers(weights);
  const total =
    planning.planningMode === 'hours'
      ? formatEffort(totalWeight)
      : t('units.days', {count: totalWeight});

  return (
    <>
      <View style={layout.spreadRow}>
        <AppText variant="bodyBold">{t('steps.title')}</AppText>
        <Caption>
          {t('steps.summary', {
            stepCount: steps.length,
            max: BOUNDS.stepCount.max,
            total,
          })}
        </Caption>
      </View>
      <WeightBar weights={weights} tint={tint} />
      <Sortable.Grid
        data={steps}
        columns={1}
        rowGap={spacing.sm}
        customHandle
        dragActivationDelay={0}
        // Activation takes a frame, in which a quick drag exceeds the default offset.
        dragActivationFailOffset={MIN_TOUCH_SIZE}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragEnd={({fromIndex, toIndex}) =>
          onChange(moveItem(steps, fromIndex, toIndex))
        }
        renderItem={({item: step, index}) => (
          <StepEditorRow
            step={step}
            index={index}
            stepCount={steps.length}
            planning={planning}
            filterError={filterError}
            onChange={changes =>
              onChange(upsertById(steps, {...step, ...changes}))
            }
            onMove={toIndex => onChange(moveItem(steps, index, toIndex))}
            onRemove={() => onChange(removeById(steps, step.id))}
          />
        )}
      />
      <Button
        label={t('steps.add')}
        icon="add"
        variant="secondary"
        disabled={steps.length >= BOUNDS.stepCount.max}
        onPress={() => onChange([...steps, createBlankStep(createId())])}
      />
    </>
  );
};
