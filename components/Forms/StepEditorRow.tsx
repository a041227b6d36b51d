import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Sortable from 'react-native-sortables';
import {getEstimate} from '../../lib/Domain/effort';
import type {StepOutline, Work} from '../../lib/Domain/entities';
import {BOUNDS} from '../../lib/Domain/limits';
import {validateStep, type FieldError} from '../../lib/Domain/validation';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {MIN_TOUCH_SIZE, radius} from '../../styles/tokens';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {NumberStepper} from '../Common/NumberStepper';
import {TextField} from '../Common/TextField';
import {EstimateField} from './EstimateControls';
import {FieldErrorText} from './FieldErrorText';

export type StepPlanning = Pick<Work, 'planningMode' | 'pageCount'>;

interface StepEditorRowProps {
  step: StepOutline;
  index: number;
  stepCount: number;
  planning: StepPlanning;
  filterError: (error: FieldError | null) => FieldError | null;
  onChange: (changes: Partial<StepOutline>) => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export const StepEditorRow: FC<StepEditorRowProps> = ({
  step,
  index,
  stepCount,
  planning,
  filterError,
  onChange,
  onMove,
  onRemove,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const errors = validateStep(step);
  const nameError = filterError(errors.name);
  const name = step.name.trim() || t('steps.numbered', {number: index + 1});
  const moveActions = [
    ...(index > 0 ? [{name: 'moveUp', label: t('steps.moveUp')}] : []),
    ...(index < stepCount - 1
      ? [{name: 'moveDown', label: t('steps.moveDown')}]
      : []),
  ];

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={t('steps.reorder', {name})}
          accessibilityActions={moveActions}
          onAccessibilityAction={event =>
            onMove(
              event.nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1,
            )
          }
          style={[layout.center, styles.handle]}>
          <Icon name="dragHandle" size={16} color="textSecondary" />
        </View>
      </Sortable.Handle>
      <View style={layout.fill}>
        <View style={layout.wrappingRow}>
          <TextField
            isInline
            label={t('steps.nameLabel', {number: index + 1})}
            placeholder={t('steps.namePlaceholder')}
            initialText={step.name}
            onChangeText={text => onChange({name: text})}
            autoFocus={index > 0 && step.name === ''}
            returnKeyType="done"
            hasError={nameError !== null}
          />
          {planning.planningMode === 'days' && (
            <NumberStepper
              label={t('steps.weightLabel', {name})}
              value={step.weightDays}
              bounds={BOUNDS.weightDays}
              unit={t('units.daySuffix')}
              onChange={weightDays => onChange({weightDays})}
            />
          )}
        </View>
        <FieldErrorText error={nameError ?? errors.weightDays} />
        {planning.planningMode === 'hours' && (
          <EstimateField
            stepName={name}
            showsName={false}
            estimate={getEstimate(step)}
            pageCount={planning.pageCount}
            onChange={estimate => onChange({estimate})}
          />
        )}
      </View>
      <IconButton
        icon="remove"
        color="danger"
        label={t('common.remove', {name})}
        disabled={stepCount <= BOUNDS.stepCount.min}
        onPress={onRemove}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  handle: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE},
}));
