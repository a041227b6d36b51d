import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import {useEffect, useMemo, useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {NoteDraft} from '../../lib/Domain/entities';
import type {IncomingFile} from '../../lib/Interfaces/Files';
import {useColors, useIsDarkMode} from '../../styles/theme';
import {useEnvironmentRefresh} from '../Hooks/useEnvironmentRefresh';
import {IncomingFileContext} from '../Hooks/useIncomingBackup';
import {useToast} from '../Hooks/useOverlays';
import {useRuntime} from '../Hooks/useRuntime';
import {Navigator} from './Navigator';
import type {StackParams} from './routes';

const createDraftState = ({id, workId, stepId}: NoteDraft): InitialState => ({
  routes: [
    {name: 'Tabs'},
    {name: 'WorkDetail', params: {workId}},
    {
      name: 'NoteEditor',
      params: {workId, stepId, noteId: id, isRecovered: true},
    },
  ],
});

interface ReadyAppProps {
  incomingFile: IncomingFile | null;
}

/** The app once its data is loaded. */
export const ReadyApp: FC<ReadyAppProps> = ({incomingFile}) => {
  const {t} = useTranslation();
  const {recoveredDraft, areSettingsReset} = useRuntime();
  const showToast = useToast();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEnvironmentRefresh();

  useEffect(() => {
    if (isNavigationReady && incomingFile) {
      navigationRef.navigate('Restore');
    }
  }, [isNavigationReady, incomingFile, navigationRef]);

  const handleNavigationReady = (): void => {
    setIsNavigationReady(true);
    if (areSettingsReset) {
      showToast({message: t('errors.settingsReset'), isError: true});
    }
  };

  const {background} = useColors();
  const baseTheme = useIsDarkMode() ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({...baseTheme, colors: {...baseTheme.colors, background}}),
    [baseTheme, background],
  );

  return (
    <IncomingFileContext value={incomingFile}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={
          recoveredDraft ? createDraftState(recoveredDraft) : undefined
        }
        onReady={handleNavigationReady}>
        <Navigator />
      </NavigationContainer>
    </IncomingFileContext>
  );
};
