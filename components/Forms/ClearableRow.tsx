import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {IconButton} from '../Common/IconButton';

interface ClearableRowProps {
  label: string;
  /** Omitted while there is nothing to clear. */
  onClear?: () => void;
  children: ReactNode;
}

export const ClearableRow: FC<ClearableRowProps> = ({
  label,
  onClear,
  children,
}) => {
  const {t} = useTranslation();
  return (
    <View style={[styles.row, onClear && styles.rowWithButton]}>
      <View style={layout.fill}>{children}</View>
      {onClear && (
        <IconButton
          icon="clear"
          iconSize={18}
          color="textSecondary"
          label={t('common.clear', {label})}
          onPress={onClear}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  // Aligns the icon, not its touch target, with the edge of the other rows.
  rowWithButton: {marginRight: -14},
});
