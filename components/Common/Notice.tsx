import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {toneColors, useColors, type Tone} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {AppText, Caption} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {TextButton, type Action} from './TextButton';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  success: 'done',
  warning: 'warning',
  danger: 'error',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  actions?: Action[];
}

export const Notice: FC<NoticeProps> = ({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  actions = [],
}) => {
  const colors = useColors();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={layout.row}>
        <Icon name={icon} color={foreground} />
        <View style={layout.fill}>
          {title !== undefined && (
            <AppText variant="captionBold" color={foreground}>
              {title}
            </AppText>
          )}
          <Caption color={foreground}>{message}</Caption>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={[layout.wrappingRow, styles.actions]}>
          {actions.map(action => (
            <TextButton key={action.label} {...action} color={foreground} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  actions: {
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
