import {memo, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Work} from '../../../lib/Domain/entities';
import {layout, useFontScale} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {radius, spacing} from '../../../styles/tokens';
import {joinLabels} from '../../Common/accessibility';
import {AppText, Caption} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import {Touchable} from '../../Common/Touchable';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useBehindLabel} from './useBehindLabel';
import {useTodayOverview} from './useTodayOverview';

/** More rows would push the Today list off the screen. */
const MAX_ROW_COUNT = 2;
const MIN_TEXT_WIDTH = 90;

const ReschedulePrompt = memo<Pick<Work, 'id' | 'title'>>(({id, title}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const navigation = useAppNavigation();
  const reason =
    useBehindLabel(id, t('today.behind')) ?? t('today.startEarlier');
  return (
    <Touchable
      label={joinLabels(t('reschedule.action'), title, reason)}
      onPress={() => navigation.navigate('Reschedule', {workId: id})}
      style={[layout.row, styles.row]}>
      <Icon name="warning" color="warning" />
      <View style={[layout.spreadRow, layout.fill]}>
        <View style={[styles.text, {width: MIN_TEXT_WIDTH * fontScale}]}>
          <AppText variant="captionBold" color="warning">
            {reason}
          </AppText>
          <Caption color="warning" numberOfLines={1}>
            {title}
          </Caption>
        </View>
        <View style={layout.tightRow}>
          <AppText variant="captionBold" color="warning">
            {t('reschedule.action')}
          </AppText>
          <Icon name="forward" size={12} color="warning" />
        </View>
      </View>
    </Touchable>
  );
});

export const ReschedulePrompts: FC = () => {
  const works = useTodayOverview(overview =>
    overview.worksToReschedule.slice(0, MAX_ROW_COUNT),
  );
  return works.map(({id, title}) => (
    <ReschedulePrompt key={id} id={id} title={title} />
  ));
};

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
  text: {flexGrow: 1},
}));
