import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {joinLabels} from '../../Common/accessibility';
import {AppText, Caption} from '../../Common/AppText';
import {Badge, type BadgeProps} from '../../Common/Badge';
import {Icon} from '../../Common/Icon';
import {Chevron} from '../../Common/ListRow';
import {Touchable} from '../../Common/Touchable';

export const MARKER_SIZE = 44;

interface TimelineRowProps {
  marker: ReactNode;
  markerLabel?: string;
  title: string;
  caption: string;
  warning?: string;
  badge?: BadgeProps;
  isFirst?: boolean;
  isLast?: boolean;
  onPress: () => void;
}

export const TimelineRow: FC<TimelineRowProps> = ({
  marker,
  markerLabel,
  title,
  caption,
  warning,
  badge,
  isFirst,
  isLast,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      label={joinLabels(title, caption, markerLabel, badge?.label, warning)}
      onPress={onPress}
      style={layout.row}>
      <View style={styles.rail}>
        <View style={[styles.connector, isFirst && styles.hiddenConnector]} />
        {marker}
        <View style={[styles.connector, isLast && styles.hiddenConnector]} />
      </View>
      <View style={[layout.spreadRow, styles.content]}>
        <View style={layout.shrink}>
          <AppText variant="bodyBold">{title}</AppText>
          <Caption>{caption}</Caption>
          {warning !== undefined && (
            <View style={layout.tightRow}>
              <Icon name="warning" size={12} color="warning" />
              <Caption color="warning">{warning}</Caption>
            </View>
          )}
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {!badge && <Chevron />}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  rail: {alignSelf: 'stretch', alignItems: 'center'},
  connector: {
    flexGrow: 1,
    width: 2,
    minHeight: 6,
    backgroundColor: colors.border,
  },
  hiddenConnector: {opacity: 0},
  content: {flex: 1, paddingVertical: 6},
}));
