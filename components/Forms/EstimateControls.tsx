import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {convertEstimateUnit} from '../../lib/Domain/effort';
import type {Estimate} from '../../lib/Domain/entities';
import {ESTIMATE_BOUNDS} from '../../lib/Domain/limits';
import {layout} from '../../styles/layout';
import {joinLabels} from '../Common/accessibility';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Touchable} from '../Common/Touchable';
import {DurationStepper, type UpdateMinutes} from './DurationStepper';

const INCREMENT_MINUTES = {page: 15, total: 30};

interface EstimateStepperProps {
  label: string;
  estimate: Estimate;
  onChange: (updateMinutes: UpdateMinutes) => void;
}

export const EstimateStepper: FC<EstimateStepperProps> = ({
  label,
  estimate,
  onChange,
}) => (
  <DurationStepper
    label={label}
    minutes={estimate.minutes}
    bounds={ESTIMATE_BOUNDS[estimate.unit]}
    incrementMinutes={INCREMENT_MINUTES[estimate.unit]}
    onChange={onChange}
  />
);

interface EstimateFieldProps {
  stepName: string;
  showsName: boolean;
  estimate: Estimate;
  /** Converts between the units; null fixes the unit. */
  pageCount: number | null;
  onChange: (estimate: Estimate) => void;
}

/** A unit switch and a stepper. */
export const EstimateField: FC<EstimateFieldProps> = ({
  stepName,
  showsName,
  estimate,
  pageCount,
  onChange,
}) => {
  const {t} = useTranslation();
  const unitLabel = t(`estimate.${estimate.unit}`);
  return (
    <View style={layout.spreadRow}>
      <Touchable
        label={joinLabels(stepName, unitLabel)}
        accessibilityHint={t('estimate.switchUnit')}
        disabled={pageCount === null}
        onPress={() =>
          pageCount !== null &&
          onChange(convertEstimateUnit(estimate, pageCount))
        }
        style={styles.unit}>
        {showsName && <AppText>{stepName}</AppText>}
        <View style={layout.tightRow}>
          <AppText
            variant="captionBold"
            color={pageCount === null ? 'textSecondary' : 'primary'}>
            {unitLabel}
          </AppText>
          {pageCount !== null && <Icon name="swap" size={11} />}
        </View>
      </Touchable>
      <EstimateStepper
        label={t('estimate.label', {name: stepName})}
        estimate={estimate}
        onChange={updateMinutes =>
          onChange({...estimate, minutes: updateMinutes(estimate.minutes)})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  unit: {flexShrink: 1, justifyContent: 'center'},
});
