import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sumWeightDays} from '../../../lib/Domain/effort';
import {spacing} from '../../../styles/tokens';
import {joinLabels} from '../../Common/accessibility';
import {AppText, Caption} from '../../Common/AppText';
import {Tile, TileGrid} from '../../Common/Tile';
import {useTemplates} from '../../Hooks/useStoreState';
import {TemplateBar} from '../../Features/TemplateBar';

interface TemplatePickerProps {
  templateId: string;
  onSelect: (templateId: string) => void;
}

export const TemplatePicker: FC<TemplatePickerProps> = ({
  templateId,
  onSelect,
}) => {
  const {t} = useTranslation();
  const templates = useTemplates();
  return (
    <TileGrid label={t('newWork.plan')} maxColumnCount={2} minTileWidth={130}>
      {templates.map(template => {
        const stepCount = t('units.steps', {count: template.steps.length});
        const summary = `${stepCount} · ${t('units.days', {count: sumWeightDays(template.steps)})}`;
        return (
          <Tile
            key={template.id}
            label={joinLabels(template.name, summary)}
            isSelected={template.id === templateId}
            onPress={() => onSelect(template.id)}
            style={styles.tile}>
            <View>
              <AppText variant="bodyBold">{template.name}</AppText>
              <Caption>{summary}</Caption>
            </View>
            <TemplateBar template={template} />
          </Tile>
        );
      })}
    </TileGrid>
  );
};

const styles = StyleSheet.create({
  tile: {justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md},
});
