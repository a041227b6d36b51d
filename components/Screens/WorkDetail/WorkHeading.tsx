import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Work} from '../../../lib/Domain/entities';
import {calculateWorkProgress} from '../../../lib/Domain/progress';
import {getWorkHealth} from '../../../lib/Domain/workHealth';
import {canReschedule} from '../../../lib/Domain/workSchedule';
import {layout, useFontScale} from '../../../styles/layout';
import {spacing} from '../../../styles/tokens';
import {AppText, Caption} from '../../Common/AppText';
import {Badge} from '../../Common/Badge';
import {Icon} from '../../Common/Icon';
import {ProgressRing} from '../../Common/ProgressRing';
import {useToday} from '../../Hooks/useStoreState';
import {getHealthBadge} from '../../Features/badges';
import {useWorkTint} from '../../Features/useWorkTint';

/** Below this width, at the default text size, the title moves under the ring. */
const MIN_TITLE_WIDTH = 150;
const MAX_LARGE_TITLE_LENGTH = 28;

interface WorkHeadingProps {
  work: Work;
  shortfallMinutes: number;
}

export const WorkHeading: FC<WorkHeadingProps> = ({work, shortfallMinutes}) => {
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const health = getWorkHealth(work, shortfallMinutes, useToday());
  const tint = useWorkTint(work);
  const category = t(`categories.${work.category}`);
  const pageCount = work.planningMode === 'hours' ? work.pageCount : null;

  return (
    <View style={styles.heading}>
      <ProgressRing
        label={t('workDetail.overallProgress')}
        progress={calculateWorkProgress(work)}
        tint={tint}
        size={106}
      />
      <View style={[styles.text, {width: MIN_TITLE_WIDTH * fontScale}]}>
        <View style={layout.tightRow}>
          <Icon name={work.category} size={14} color="textSecondary" />
          <Caption>
            {pageCount === null
              ? category
              : `${category} · ${t('units.pages', {count: pageCount})}`}
          </Caption>
        </View>
        <AppText
          variant={
            work.title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'
          }
          color="heading"
          role="heading">
          {work.title}
        </AppText>
        <View style={layout.wrappingRow}>
          <Badge {...getHealthBadge(health, t)} />
          {work.scheduleFit !== 'normal' && canReschedule(work) && (
            <Badge
              label={t(`badges.${work.scheduleFit}`)}
              tone={work.scheduleFit === 'compressed' ? 'warning' : 'danger'}
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
  },
  text: {flexGrow: 1, flexShrink: 1, gap: spacing.xs},
});
