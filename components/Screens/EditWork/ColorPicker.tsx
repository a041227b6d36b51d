import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLOR_IDS, type ColorId} from '../../../lib/Domain/entities';
import {layout} from '../../../styles/layout';
import {useColors} from '../../../styles/theme';
import {radius, spacing} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import {Touchable} from '../../Common/Touchable';

interface ColorPickerProps {
  colorId: ColorId;
  onChange: (colorId: ColorId) => void;
}

export const ColorPicker: FC<ColorPickerProps> = ({
  colorId: selectedId,
  onChange,
}) => {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={[layout.tightStack, styles.picker]}>
      <AppText variant="bodyBold">{t('colors.label')}</AppText>
      <View role="radiogroup" aria-label={t('colors.label')} style={layout.row}>
        {COLOR_IDS.map(colorId => (
          <Touchable
            key={colorId}
            role="radio"
            label={t(`colors.${colorId}`)}
            aria-checked={colorId === selectedId}
            onPress={() => onChange(colorId)}
            style={[
              layout.center,
              styles.swatch,
              {backgroundColor: colors.work[colorId]},
            ]}>
            {colorId === selectedId && <Icon name="check" color="onPrimary" />}
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {marginTop: spacing.sm},
  swatch: {borderRadius: radius.pill},
});
