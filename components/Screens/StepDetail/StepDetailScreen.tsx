import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getTrackedPageCount} from '../../../lib/Domain/effort';
import type {WorkStep} from '../../../lib/Domain/entities';
import {findById} from '../../../lib/Domain/lists';
import type {ScreenProps} from '../../App/routes';
import {AppText, Caption} from '../../Common/AppText';
import {Badge} from '../../Common/Badge';
import {BackHeader} from '../../Common/Header';
import {IconButton} from '../../Common/IconButton';
import {Screen} from '../../Common/Screen';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useFormatters} from '../../Hooks/useFormatters';
import {useProgressChange} from '../../Hooks/useProgressChange';
import {useToday, useWork} from '../../Hooks/useStoreState';
import {getStepBadge} from '../../Features/badges';
import {CompletionNotice} from '../../Features/CompletionNotice';
import {NotesSection} from '../../Features/NotesSection';
import {useWorkTint} from '../../Features/useWorkTint';
import {DeletedRecordScreen} from '../../Features/WorkGuard';
import {PageProgressCard} from './PageProgressCard';
import {PercentProgressCard} from './PercentProgressCard';
import {StepFields} from './StepFields';
import {useStepMenu} from './useStepMenu';

const StepDetail: FC<WorkStep> = ({work, step}) => {
  const {t} = useTranslation();
  const {formatRange} = useFormatters();
  const navigation = useAppNavigation();
  const openMenu = useStepMenu({work, step});
  const badge = getStepBadge(step, useToday(), t);
  const pageCount = getTrackedPageCount(work, step);
  const changeProgress = useProgressChange(work.id, step.id);
  const cardProps = {step, tint: useWorkTint(work), onChange: changeProgress};

  return (
    <Screen
      header={
        <BackHeader onBack={navigation.goBack}>
          <IconButton
            icon="menu"
            label={t('common.moreActions')}
            onPress={openMenu}
          />
        </BackHeader>
      }>
      <View style={styles.heading}>
        <Caption centered>{work.title}</Caption>
        <AppText variant="largeTitle" color="heading" role="heading" centered>
          {step.name}
        </AppText>
        <Badge
          label={`${formatRange(step)} · ${badge.label}`}
          tone={badge.tone}
        />
      </View>
      {pageCount === null ? (
        <PercentProgressCard {...cardProps} />
      ) : (
        <PageProgressCard {...cardProps} pageCount={pageCount} />
      )}
      <StepFields work={work} step={step} onChangeProgress={changeProgress} />
      <CompletionNotice work={work} />
      <NotesSection work={work} stepId={step.id} />
    </Screen>
  );
};

export const StepDetailScreen: FC<ScreenProps<'StepDetail'>> = ({
  route: {params},
}) => {
  const work = useWork(params.workId);
  const step = work && findById(work.steps, params.stepId);
  return step ? (
    <StepDetail key={step.id} work={work} step={step} />
  ) : (
    <DeletedRecordScreen />
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: 2},
});
