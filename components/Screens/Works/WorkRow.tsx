import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Work} from '../../../lib/Domain/entities';
import {calculateWorkProgress} from '../../../lib/Domain/progress';
import {layout} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {radius} from '../../../styles/tokens';
import {joinLabels} from '../../Common/accessibility';
import {AppText, Caption} from '../../Common/AppText';
import {Badge} from '../../Common/Badge';
import {ProgressRing} from '../../Common/ProgressRing';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useFormatters} from '../../Hooks/useFormatters';
import {useToday} from '../../Hooks/useStoreState';
import {useWorkActions} from '../../Hooks/useWorkActions';
import {getWorkBadge} from '../../Features/badges';
import {useWorkTint} from '../../Features/useWorkTint';
import {SwipeRow} from './SwipeRow';

interface WorkRowProps {
  work: Work;
  isFirst: boolean;
  isLast: boolean;
}

export const WorkRow = memo<WorkRowProps>(({work, isFirst, isLast}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const tint = useWorkTint(work);
  const badge = getWorkBadge(work, useToday(), t);
  const {rowActions} = useWorkActions(work);
  const progress = calculateWorkProgress(work);
  const submission = t('works.submitOn', {
    date: formatDate(work.submissionDate),
  });

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}>
      <SwipeRow
        label={joinLabels(work.title, `${progress}%`, submission, badge.label)}
        actions={rowActions}
        onPress={() => navigation.navigate('WorkDetail', {workId: work.id})}>
        <ProgressRing
          label={work.title}
          progress={progress}
          tint={tint}
          size={50}
        />
        <View style={layout.fill}>
          <AppText variant="headline" numberOfLines={2}>
            {work.title}
          </AppText>
          <View style={layout.spreadRow}>
            <Caption>{submission}</Caption>
            <Badge {...badge} />
          </View>
        </View>
      </SwipeRow>
    </View>
  );
});

// The rows of a section join into one card.
const useStyles = createThemedStyles(colors => ({
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
