import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../Common/Card';
import {ButtonRow, SwitchRow} from '../../Common/ListRow';
import {Notice} from '../../Common/Notice';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {usePicker} from '../../Hooks/usePicker';
import {useReminderActions} from '../../Hooks/useReminderActions';
import {useRuntime} from '../../Hooks/useRuntime';
import {useSettings, useStoreState} from '../../Hooks/useStoreState';

export const ReminderCard: FC = () => {
  const {t} = useTranslation();
  const {reminderEnabled, reminderTime} = useSettings();
  const permission = useStoreState(state => state.reminderPermission);
  const hasFailure = useStoreState(state => state.hasReminderFailure);
  const {services, refreshEnvironment} = useRuntime();
  const {enableReminders, openSystemSettings} = useReminderActions();
  const runAction = useActionRunner();
  const openPicker = usePicker();
  const isBlocked = reminderEnabled && permission === 'denied';

  const pickTime = (): void =>
    openPicker(
      t('settings.reminderTime'),
      {mode: 'time', value: reminderTime},
      time => runAction(() => services.updateSettings({reminderTime: time})),
    );

  return (
    <>
      <CardList>
        <SwitchRow
          icon="bell"
          label={t('settings.reminders')}
          caption={t(
            isBlocked ? 'settings.remindersBlocked' : 'settings.remindersHint',
          )}
          captionColor={isBlocked ? 'warning' : undefined}
          isOn={reminderEnabled && !isBlocked}
          onChange={isOn =>
            isOn
              ? enableReminders()
              : runAction(() =>
                  services.updateSettings({reminderEnabled: false}),
                )
          }
        />
        {isBlocked && (
          <ButtonRow
            icon="externalLink"
            label={t('settings.openSystemSettings')}
            labelColor="primary"
            hasChevron={false}
            onPress={openSystemSettings}
          />
        )}
        <ButtonRow
          icon="clock"
          label={t('settings.reminderTime')}
          value={reminderTime}
          onPress={pickTime}
        />
      </CardList>
      {hasFailure && (
        <Notice
          tone="warning"
          message={t('errors.reminders')}
          actions={[{label: t('common.retry'), onPress: refreshEnvironment}]}
        />
      )}
    </>
  );
};
