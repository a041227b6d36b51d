import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {listCustomTemplates} from '../../../lib/Domain/templates';
import type {TemplateSource} from '../../App/routes';
import {Caption} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {Chevron} from '../../Common/ListRow';
import {SectionHeader} from '../../Common/SectionHeader';
import {TabScreen} from '../../Common/TabScreen';
import {TextButton} from '../../Common/TextButton';
import {Touchable} from '../../Common/Touchable';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useTemplates} from '../../Hooks/useStoreState';
import {TemplateCard} from './TemplateCard';

export const TemplatesScreen: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const templates = useTemplates();
  const customTemplates = listCustomTemplates(templates);
  const builtInTemplates = templates.filter(template => template.builtIn);
  const openEditor = (source: TemplateSource): void =>
    navigation.navigate('TemplateEditor', {source});

  return (
    <TabScreen title={t('tabs.Templates')}>
      <SectionHeader title={t('templates.custom')}>
        <TextButton
          label={t('templates.new')}
          onPress={() => openEditor({type: 'blank'})}
        />
      </SectionHeader>
      {customTemplates.length === 0 && (
        <Card>
          <Caption>{t('templates.empty')}</Caption>
        </Card>
      )}
      {customTemplates.map(template => (
        <Touchable
          key={template.id}
          label={template.name}
          onPress={() => openEditor({type: 'edit', templateId: template.id})}>
          <TemplateCard template={template} accessory={<Chevron />} />
        </Touchable>
      ))}
      <SectionHeader title={t('templates.builtIn')} />
      {builtInTemplates.map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          accessory={
            <TextButton
              variant="captionBold"
              label={t('templates.duplicate')}
              accessibilityLabel={t('templates.duplicateNamed', {
                name: template.name,
              })}
              onPress={() =>
                openEditor({type: 'duplicate', templateId: template.id})
              }
            />
          }
        />
      ))}
    </TabScreen>
  );
};
