import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listAgendaEntries, type Milestone} from '../../../lib/Domain/calendar';
import type {DateRange} from '../../../lib/Domain/dates';
import type {Work} from '../../../lib/Domain/entities';
import {layout} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {radius} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {Card, CardList} from '../../Common/Card';
import {Icon} from '../../Common/Icon';
import {SUMMARY_MARKER_SIZE, SummaryRow} from '../../Common/SummaryRow';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useFormatters} from '../../Hooks/useFormatters';
import {StepRow} from '../../Features/StepRow';
import {useWorkTint} from '../../Features/useWorkTint';
import {MILESTONE_ICONS} from './milestoneIcons';

const MilestoneRow: FC<Milestone> = ({type, date, work, deadline}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const tint = useWorkTint(work);
  return (
    <SummaryRow
      marker={
        <View style={[layout.center, styles.marker]}>
          <Icon name={MILESTONE_ICONS[type]} tint={tint} />
        </View>
      }
      title={deadline?.name ?? t(`calendar.${type}`)}
      caption={work.title}
      badge={{
        label: formatDateTime({date, time: deadline?.time ?? null}),
        tone: type === 'deadline' ? 'neutral' : 'primary',
      }}
      onPress={() => navigation.navigate('WorkDetail', {workId: work.id})}
    />
  );
};

interface AgendaProps {
  works: Work[];
  range: DateRange;
  emptyMessage: string;
}

export const Agenda: FC<AgendaProps> = ({works, range, emptyMessage}) => {
  const {t} = useTranslation();
  const {formatRange} = useFormatters();
  const navigation = useAppNavigation();
  const entries = listAgendaEntries(works, range);

  if (entries.length === 0) {
    return (
      <Card style={layout.stack}>
        <AppText color="textSecondary" centered>
          {works.length === 0 ? t('calendar.noWorks') : emptyMessage}
        </AppText>
        {works.length === 0 && (
          <Button
            icon="add"
            variant="secondary"
            label={t('today.createWork')}
            onPress={() => navigation.navigate('NewWork')}
          />
        )}
      </Card>
    );
  }
  return (
    <CardList>
      {entries.map(entry =>
        entry.type === 'step' ? (
          <StepRow
            key={entry.step.id}
            work={entry.work}
            step={entry.step}
            badge={{label: formatRange(entry.step), tone: 'neutral'}}
          />
        ) : (
          <MilestoneRow
            key={`${entry.type}-${entry.deadline?.id ?? entry.work.id}`}
            {...entry}
          />
        ),
      )}
    </CardList>
  );
};

const useStyles = createThemedStyles(colors => ({
  marker: {
    width: SUMMARY_MARKER_SIZE,
    height: SUMMARY_MARKER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
