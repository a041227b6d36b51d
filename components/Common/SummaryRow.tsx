import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/tokens';
import {joinLabels} from './accessibility';
import {AppText, Caption} from './AppText';
import {Badge, type BadgeProps} from './Badge';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Chevron} from './ListRow';
import {Touchable} from './Touchable';

export const SUMMARY_MARKER_SIZE = 46;

export interface RowDetail {
  text: string;
  tint: string;
  icon?: IconName;
}

export interface SummaryRowProps {
  marker: ReactNode;
  markerLabel?: string;
  title: string;
  caption: string;
  badge: BadgeProps;
  detail?: RowDetail;
  /** A button in place of the chevron. */
  action?: ReactNode;
  onPress: () => void;
}

export const SummaryRow: FC<SummaryRowProps> = ({
  marker,
  markerLabel,
  title,
  caption,
  badge,
  detail,
  action,
  onPress,
}) => (
  <View style={layout.tightRow}>
    <Touchable
      label={joinLabels(title, caption, markerLabel, badge.label, detail?.text)}
      onPress={onPress}
      style={[layout.row, layout.fill, styles.row]}>
      {marker}
      <View style={layout.fill}>
        <View style={layout.wrappingRow}>
          <AppText variant="headline">{title}</AppText>
          <Badge {...badge} />
        </View>
        <Caption numberOfLines={2}>{caption}</Caption>
        {detail && (
          <View style={layout.tightRow}>
            {detail.icon && (
              <Icon name={detail.icon} size={13} tint={detail.tint} />
            )}
            <AppText variant="captionBold" tint={detail.tint}>
              {detail.text}
            </AppText>
          </View>
        )}
      </View>
      {!action && <Chevron />}
    </Touchable>
    {action}
  </View>
);

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
