import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Icon} from '../Common/Icon';
import type {IconName} from '../Common/icons';

export interface DialogContent {
  icon?: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends DialogContent {
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export const Dialog: FC<DialogProps> = ({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const accent = isDestructive ? 'danger' : 'primary';
  return (
    <View style={styles.dialog}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {icon && (
          <View
            style={[
              layout.center,
              styles.icon,
              isDestructive && styles.destructiveIcon,
            ]}>
            <Icon name={icon} color={accent} />
          </View>
        )}
        <AppText variant="title" role="heading" centered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" centered>
            {message}
          </AppText>
        )}
        {children}
        <View style={styles.buttons}>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={accent}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    margin: 'auto',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.sm, padding: spacing.xl},
  icon: {
    alignSelf: 'center',
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  destructiveIcon: {backgroundColor: colors.dangerTint},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.md,
    marginTop: spacing.md,
  },
  button: {flexGrow: 1, flexShrink: 1, minWidth: '46%'},
}));
