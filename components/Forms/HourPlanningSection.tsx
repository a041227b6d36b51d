import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getEstimate} from '../../lib/Domain/effort';
import {BOUNDS} from '../../lib/Domain/limits';
import {upsertById} from '../../lib/Domain/lists';
import {validateInteger} from '../../lib/Domain/validation';
import {DEFAULT_PAGE_COUNT, needsPageCount} from '../../lib/Domain/workEditing';
import {spacing} from '../../styles/tokens';
import {CardList} from '../Common/Card';
import {ListRow, SwitchRow} from '../Common/ListRow';
import {NumberStepper} from '../Common/NumberStepper';
import {SectionHeader} from '../Common/SectionHeader';
import {WorkingHoursRow} from '../Features/WorkingHoursRow';
import {EstimateField} from './EstimateControls';
import {FieldErrorNotice} from './FieldErrorText';
import type {WorkSectionProps} from './workForm';

interface HourPlanningSectionProps extends WorkSectionProps {
  /** The result of the current values, shown between the page count and the estimates. */
  summary: ReactNode;
}

export const HourPlanningSection: FC<HourPlanningSectionProps> = ({
  values,
  errors,
  onChange,
  summary,
}) => {
  const {t} = useTranslation();
  const isHourMode = values.planningMode === 'hours';
  const conversionPageCount = validateInteger(
    values.pageCount,
    BOUNDS.pageCount,
  )
    ? DEFAULT_PAGE_COUNT
    : values.pageCount;
  return (
    <>
      <CardList>
        <SwitchRow
          icon="stopwatch"
          label={t('workForm.planByHours')}
          caption={t('workForm.planByHoursHint')}
          isOn={isHourMode}
          onChange={isOn => onChange({planningMode: isOn ? 'hours' : 'days'})}
        />
        {needsPageCount(values) && (
          <ListRow icon="pages" label={t('workForm.pageCount')}>
            <NumberStepper
              label={t('workForm.pageCount')}
              value={values.pageCount}
              bounds={BOUNDS.pageCount}
              onChange={pageCount => onChange({pageCount})}
            />
          </ListRow>
        )}
        {isHourMode && <WorkingHoursRow />}
      </CardList>
      <FieldErrorNotice error={errors.pageCount} />
      {summary}
      {isHourMode && (
        <>
          <SectionHeader title={t('workForm.estimates')} />
          <CardList>
            {values.steps.map(step => (
              <View key={step.id} style={styles.estimateRow}>
                <EstimateField
                  stepName={step.name}
                  showsName
                  estimate={getEstimate(step)}
                  pageCount={conversionPageCount}
                  onChange={estimate =>
                    onChange({
                      steps: upsertById(values.steps, {...step, estimate}),
                    })
                  }
                />
              </View>
            ))}
          </CardList>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  estimateRow: {paddingVertical: spacing.sm},
});
