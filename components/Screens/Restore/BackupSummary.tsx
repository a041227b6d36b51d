import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {toCalendarDate, toTimeOfDay} from '../../../lib/Domain/dates';
import type {Backup} from '../../../lib/Domain/backup';
import type {Records} from '../../../lib/Domain/entities';
import {listCustomTemplates} from '../../../lib/Domain/templates';
import {Caption} from '../../Common/AppText';
import {CardList} from '../../Common/Card';
import {FigureCard} from '../../Common/FigureCard';
import {Notice} from '../../Common/Notice';
import {SectionHeader} from '../../Common/SectionHeader';
import {useFormatters} from '../../Hooks/useFormatters';
import {useStoreState} from '../../Hooks/useStoreState';
import {ExportRow} from '../../Features/ExportRow';

const MAX_TITLE_COUNT = 5;

const RecordSummary: FC<Omit<Records, 'workingHours'>> = ({
  works,
  notes,
  templates,
}) => {
  const {t} = useTranslation();
  const {formatNumber, formatTitles} = useFormatters();
  return (
    <>
      <FigureCard
        figures={[
          {label: t('tabs.Works'), value: formatNumber(works.length)},
          {label: t('notes.title'), value: formatNumber(notes.length)},
          {
            label: t('tabs.Templates'),
            value: formatNumber(listCustomTemplates(templates).length),
          },
        ]}
      />
      {works.length > 0 && (
        <Caption numberOfLines={3}>
          {t('restore.latestWorks', {
            titles: formatTitles(works.slice(-MAX_TITLE_COUNT).reverse()),
          })}
        </Caption>
      )}
    </>
  );
};

interface BackupSummaryProps {
  backup: Backup;
}

/** What the file holds, beside what it would replace. */
export const BackupSummary: FC<BackupSummaryProps> = ({backup}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const currentRecords = useStoreState(({works, notes, templates}) => ({
    works,
    notes,
    templates,
  }));
  const exportedAt = new Date(backup.exportedAt);
  return (
    <>
      <SectionHeader title={t('restore.inFile')}>
        <Caption>
          {t('restore.exportedAt', {
            date: formatDateTime({
              date: toCalendarDate(exportedAt),
              time: toTimeOfDay(exportedAt),
            }),
          })}
        </Caption>
      </SectionHeader>
      <RecordSummary {...backup} />
      <SectionHeader title={t('restore.onPhone')} />
      <RecordSummary {...currentRecords} />
      <Notice tone="warning" message={t('restore.warning')} />
      <CardList>
        <ExportRow label={t('restore.exportFirst')} />
      </CardList>
    </>
  );
};
