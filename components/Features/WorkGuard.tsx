import {Fragment, type FC, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {FadeIn} from 'react-native-reanimated';
import type {Work} from '../../lib/Domain/entities';
import {layout} from '../../styles/layout';
import {EmptyState} from '../Common/EmptyState';
import {BackHeader} from '../Common/Header';
import {Screen} from '../Common/Screen';
import {useAppNavigation} from '../Hooks/useAppNavigation';
import {useWork} from '../Hooks/useStoreState';

export const DeletedRecordScreen: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<BackHeader onBack={navigation.goBack} />}>
      {/* The delay hides the message while a screen closes after its own delete. */}
      <Animated.View entering={FadeIn.delay(500)} style={layout.fill}>
        <EmptyState
          icon="delete"
          title={t('deletedRecord.title')}
          message={t('deletedRecord.message')}
        />
      </Animated.View>
    </Screen>
  );
};

interface WorkGuardProps {
  workId: string;
  children: (work: Work) => ReactNode;
}

/** Renders a screen only while its work exists. */
export const WorkGuard: FC<WorkGuardProps> = ({workId, children}) => {
  const work = useWork(workId);
  return work ? (
    <Fragment key={workId}>{children(work)}</Fragment>
  ) : (
    <DeletedRecordScreen />
  );
};
