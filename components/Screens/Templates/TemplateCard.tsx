import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sumWeightDays} from '../../../lib/Domain/effort';
import type {Template} from '../../../lib/Domain/entities';
import {layout} from '../../../styles/layout';
import {MIN_TOUCH_SIZE, spacing} from '../../../styles/tokens';
import {AppText, Caption} from '../../Common/AppText';
import {Badge} from '../../Common/Badge';
import {Card} from '../../Common/Card';
import {TemplateBar} from '../../Features/TemplateBar';

interface TemplateCardProps {
  template: Template;
  accessory: ReactNode;
}

export const TemplateCard: FC<TemplateCardProps> = ({template, accessory}) => {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.heading]}>
        <View style={[layout.wrappingRow, styles.title]}>
          <AppText variant="headline">{template.name}</AppText>
          <Badge
            label={t('units.days', {count: sumWeightDays(template.steps)})}
            tone="neutral"
          />
        </View>
        {accessory}
      </View>
      <Caption numberOfLines={3} style={styles.stepNames}>
        {template.steps.map(step => step.name).join(' · ')}
      </Caption>
      <TemplateBar template={template} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
  heading: {minHeight: MIN_TOUCH_SIZE},
  title: {flex: 1, paddingVertical: spacing.sm},
  stepNames: {marginTop: -6, marginBottom: spacing.sm},
});
