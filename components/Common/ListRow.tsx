import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing, type ColorName} from '../../styles/tokens';
import {joinLabels} from './accessibility';
import {AppText, Caption} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Toggle} from './Toggle';
import {Touchable} from './Touchable';

interface RowText {
  icon?: IconName;
  label: string;
  /** Makes the label bold, and colours it and the icon. */
  labelColor?: ColorName;
  caption?: string;
  captionColor?: ColorName;
  /** Truncates the caption and the value. */
  numberOfLines?: number;
}

interface ListRowProps extends RowText {
  /** A control or value; it moves below the label when the row is too narrow. */
  children?: ReactNode;
  /** Stays at the end of the row. */
  accessory?: ReactNode;
}

export const ListRow: FC<ListRowProps> = ({
  icon,
  label,
  labelColor,
  caption,
  captionColor = 'textSecondary',
  numberOfLines,
  children,
  accessory,
}) => (
  <View style={[layout.row, styles.row]}>
    {icon && <Icon name={icon} color={labelColor} />}
    <View style={[layout.spreadRow, layout.fill]}>
      <View style={layout.shrink}>
        <AppText variant={labelColor ? 'bodyBold' : 'body'} color={labelColor}>
          {label}
        </AppText>
        {caption !== undefined && (
          <Caption color={captionColor} numberOfLines={numberOfLines}>
            {caption}
          </Caption>
        )}
      </View>
      {children}
    </View>
    {accessory}
  </View>
);

export const Chevron: FC = () => (
  <Icon name="forward" size={13} color="textSecondary" />
);

interface ButtonRowProps extends RowText {
  onPress: () => void;
  value?: string;
  valueColor?: ColorName;
  hasChevron?: boolean;
}

export const ButtonRow: FC<ButtonRowProps> = ({
  onPress,
  value,
  valueColor = 'textSecondary',
  hasChevron = true,
  ...text
}) => (
  <Touchable
    label={joinLabels(text.label, value, text.caption)}
    onPress={onPress}>
    <ListRow {...text} accessory={hasChevron && <Chevron />}>
      {value !== undefined && (
        <AppText
          variant="bodyBold"
          color={valueColor}
          numberOfLines={text.numberOfLines}>
          {value}
        </AppText>
      )}
    </ListRow>
  </Touchable>
);

interface SwitchRowProps extends RowText {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const SwitchRow: FC<SwitchRowProps> = ({isOn, onChange, ...text}) => (
  <Touchable
    role="switch"
    label={text.label}
    accessibilityHint={text.caption}
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}>
    <ListRow {...text} accessory={<Toggle isOn={isOn} />} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {minHeight: 54, paddingVertical: spacing.sm + 2},
});
