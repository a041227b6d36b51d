import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countDaysBetween} from '../../../lib/Domain/dates';
import type {Work} from '../../../lib/Domain/entities';
import {calculateWorkProgress} from '../../../lib/Domain/progress';
import {layout, useFontScale} from '../../../styles/layout';
import {toneColors} from '../../../styles/theme';
import {joinLabels} from '../../Common/accessibility';
import {AppText, Caption} from '../../Common/AppText';
import {Badge} from '../../Common/Badge';
import {Card} from '../../Common/Card';
import {ProgressRing} from '../../Common/ProgressRing';
import {Touchable} from '../../Common/Touchable';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useToday} from '../../Hooks/useStoreState';
import {getWorkBadge} from '../../Features/badges';
import {useWorkTint} from '../../Features/useWorkTint';
import {useBehindLabel} from './useBehindLabel';

const CARD_WIDTH = 166;
const MAX_WIDTH_SCALE = 1.6;

interface ActiveWorkCardProps {
  work: Work;
}

export const ActiveWorkCard = memo<ActiveWorkCardProps>(({work}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const fontScale = useFontScale();
  const today = useToday();
  const tint = useWorkTint(work);
  const progress = calculateWorkProgress(work);
  const daysLeft = countDaysBetween(today, work.submissionDate);
  const badge = getWorkBadge(work, today, t);
  const behindLabel = useBehindLabel(work.id, t('badges.behind'));
  const width = CARD_WIDTH * Math.min(Math.max(1, fontScale), MAX_WIDTH_SCALE);

  return (
    <Touchable
      label={joinLabels(
        work.title,
        `${progress}%`,
        badge.label,
        behindLabel ?? undefined,
      )}
      onPress={() => navigation.navigate('WorkDetail', {workId: work.id})}>
      <Card style={[layout.tightStack, styles.card, {width}]}>
        <View style={styles.summary}>
          <ProgressRing
            label={work.title}
            progress={progress}
            tint={tint}
            size={54}
          />
          {daysLeft > 0 ? (
            <View style={layout.fill}>
              <AppText variant="title" color="heading">
                {daysLeft}
                <AppText variant="badge" color="heading">
                  {t('today.dayUnit', {count: daysLeft})}
                </AppText>
              </AppText>
              <Caption>{t('today.toSubmit')}</Caption>
            </View>
          ) : (
            <AppText
              variant="bodyBold"
              color={toneColors[badge.tone].foreground}>
              {badge.label}
            </AppText>
          )}
        </View>
        <AppText variant="bodyBold" numberOfLines={2}>
          {work.title}
        </AppText>
        {behindLabel !== null && (
          <View style={layout.wrappingRow}>
            <Badge label={behindLabel} tone="danger" />
          </View>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, paddingHorizontal: 13, paddingVertical: 14},
  summary: {flexDirection: 'row', alignItems: 'center', gap: 9},
});
