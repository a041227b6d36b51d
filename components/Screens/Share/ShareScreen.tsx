import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Work} from '../../../lib/Domain/entities';
import type {ScreenProps} from '../../App/routes';
import {Button} from '../../Common/Button';
import {CardList} from '../../Common/Card';
import {BackHeader} from '../../Common/Header';
import {SwitchRow} from '../../Common/ListRow';
import {Screen} from '../../Common/Screen';
import {useExclusiveAction} from '../../Hooks/useActionRunner';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useServices} from '../../Hooks/useRuntime';
import {WorkGuard} from '../../Features/WorkGuard';
import type {CardOptions} from './cardContent';
import {CardPreview} from './CardPreview';
import {ThemePicker} from './ThemePicker';
import {useCardImage} from './useCardImage';

const ShareCard: FC<{work: Work}> = ({work}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {shareCard} = useServices();
  const {runAction, isRunning} = useExclusiveAction();
  const [options, setOptions] = useState<CardOptions>({
    themeId: 'sky',
    isTitleVisible: true,
  });
  const result = useCardImage(work, options);
  const image = result.status === 'ready' ? result.value : null;

  return (
    <Screen
      header={
        <BackHeader title={t('share.title')} onBack={navigation.goBack} />
      }
      footer={
        <Button
          icon="share"
          label={t('share.action')}
          disabled={!image}
          isBusy={isRunning}
          onPress={() =>
            image && runAction(() => shareCard(image), t('errors.share'))
          }
        />
      }>
      <CardPreview result={result} />
      <ThemePicker
        themeId={options.themeId}
        onChange={themeId => setOptions({...options, themeId})}
      />
      <CardList>
        <SwitchRow
          icon="eye"
          label={t('share.showTitle')}
          caption={t('share.showTitleHint')}
          isOn={options.isTitleVisible}
          onChange={isTitleVisible => setOptions({...options, isTitleVisible})}
        />
      </CardList>
    </Screen>
  );
};

export const ShareScreen: FC<ScreenProps<'Share'>> = ({route}) => (
  <WorkGuard workId={route.params.workId}>
    {work => <ShareCard work={work} />}
  </WorkGuard>
);
