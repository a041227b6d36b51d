import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CATEGORIES} from '../../lib/Domain/entities';
import {MAX_LENGTH} from '../../lib/Domain/limits';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Tile, TileGrid} from '../Common/Tile';
import {NameField} from './NameField';
import type {WorkSectionProps} from './workForm';

export const WorkBasicsSection: FC<WorkSectionProps> = ({
  values,
  errors,
  onChange,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isTitleEdited, setIsTitleEdited] = useState(false);
  return (
    <View style={styles.section}>
      <NameField
        label={t('workForm.title')}
        placeholder={t('workForm.titlePlaceholder')}
        text={values.title}
        maxLength={MAX_LENGTH.workTitle}
        error={isTitleEdited ? errors.title : null}
        onChange={title => {
          setIsTitleEdited(true);
          onChange({title});
        }}
      />
      <View style={layout.tightStack}>
        <AppText variant="bodyBold">{t('workForm.category')}</AppText>
        <TileGrid
          label={t('workForm.category')}
          maxColumnCount={3}
          minTileWidth={96}>
          {CATEGORIES.map(category => {
            const isSelected = category === values.category;
            return (
              <Tile
                key={category}
                label={t(`categories.${category}`)}
                isSelected={isSelected}
                onPress={() => onChange({category})}
                style={[
                  layout.center,
                  styles.tile,
                  isSelected && styles.selectedTile,
                ]}>
                <Icon
                  name={category}
                  size={28}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
                <AppText
                  variant="bodyBold"
                  color={isSelected ? 'primary' : 'text'}>
                  {t(`categories.${category}`)}
                </AppText>
              </Tile>
            );
          })}
        </TileGrid>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  section: {gap: spacing.xl},
  tile: {gap: spacing.sm, paddingVertical: spacing.lg},
  selectedTile: {backgroundColor: colors.primaryTint},
}));
