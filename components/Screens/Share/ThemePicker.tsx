import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {
  CARD_THEME_IDS,
  type CardThemeId,
} from '../../../lib/Interfaces/CardRenderer';
import {cardThemes} from '../../../styles/cardThemes';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {Tile, TileGrid} from '../../Common/Tile';

interface ThemePickerProps {
  themeId: CardThemeId;
  onChange: (themeId: CardThemeId) => void;
}

export const ThemePicker: FC<ThemePickerProps> = ({
  themeId: selectedId,
  onChange,
}) => {
  const {t} = useTranslation();
  return (
    <View style={layout.tightStack}>
      <AppText variant="bodyBold">{t('colors.label')}</AppText>
      <TileGrid label={t('colors.label')} maxColumnCount={3} minTileWidth={84}>
        {CARD_THEME_IDS.map(themeId => (
          <Tile
            key={themeId}
            label={t(`share.${themeId}`)}
            isSelected={themeId === selectedId}
            onPress={() => onChange(themeId)}
            style={styles.tile}>
            <Svg width="100%" height={44}>
              <Defs>
                <LinearGradient id={themeId} x1="0" y1="0" x2="1" y2="1">
                  <Stop
                    offset="0"
                    stopColor={cardThemes[themeId].backgroundStart}
                  />
                  <Stop
                    offset="1"
                    stopColor={cardThemes[themeId].backgroundEnd}
                  />
                </LinearGradient>
              </Defs>
              <Rect
                width="100%"
                height="100%"
                rx={12}
                fill={`url(#${themeId})`}
              />
            </Svg>
            <AppText variant="bodyBold" centered>
              {t(`share.${themeId}`)}
            </AppText>
          </Tile>
        ))}
      </TileGrid>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {gap: spacing.xs, padding: spacing.sm},
});
