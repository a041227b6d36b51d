import {memo, useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Step} from '../../../lib/Domain/entities';
import {listPageNumbers} from '../../../lib/Domain/stepProgress';
import {layout, useIsNarrowScreen} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
} from '../../../styles/tokens';
import {AppText, Caption} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {Touchable} from '../../Common/Touchable';
import type {ChangeProgress} from '../../Hooks/useProgressChange';
import {ProgressDial} from './ProgressDial';

/** A longer work shows one group at a time, which keeps a 500-page grid fast. */
const PAGES_PER_GROUP = 60;
const CELL_PADDING = 3;

interface PageCellProps {
  pageNumber: number;
  isFinished: boolean;
  isNarrow: boolean;
  tint: string;
  onChange: ChangeProgress;
}

const PageCell = memo<PageCellProps>(
  ({pageNumber, isFinished, isNarrow, tint, onChange}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
      <Touchable
        role="checkbox"
        label={t('stepDetail.page', {pageNumber})}
        aria-checked={isFinished}
        onPress={() => onChange({type: 'togglePage', pageNumber})}
        style={[styles.cell, isNarrow && styles.fiveColumnCell]}>
        <View
          style={[
            layout.center,
            styles.page,
            isFinished && {backgroundColor: tint},
          ]}>
          <AppText
            variant="bodyBold"
            color={isFinished ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {pageNumber}
          </AppText>
        </View>
      </Touchable>
    );
  },
);

interface PageProgressCardProps {
  step: Step;
  pageCount: number;
  tint: string;
  onChange: ChangeProgress;
}

export const PageProgressCard: FC<PageProgressCardProps> = ({
  step,
  pageCount,
  tint,
  onChange,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const finishedNumbers = new Set(
    step.finishedPages.map(page => page.pageNumber),
  );
  const pageNumbers = listPageNumbers(pageCount);
  const [groupOffset, setGroupOffset] = useState(() => {
    const firstOpenIndex = Math.max(
      0,
      pageNumbers.findIndex(pageNumber => !finishedNumbers.has(pageNumber)),
    );
    return firstOpenIndex - (firstOpenIndex % PAGES_PER_GROUP);
  });
  const groups = Array.from(
    {length: Math.ceil(pageCount / PAGES_PER_GROUP)},
    (_, index) => {
      const offset = index * PAGES_PER_GROUP;
      return {
        value: offset,
        label: `${offset + 1}–${Math.min(pageCount, offset + PAGES_PER_GROUP)}`,
      };
    },
  );

  return (
    <Card style={layout.stack}>
      <ProgressDial
        progress={step.progress}
        tint={tint}
        maxSize={150}
        onChange={onChange}>
        <AppText
          variant="largeTitle"
          allowFontScaling={false}
          style={styles.finishedCount}>
          {finishedNumbers.size}
        </AppText>
        <Caption
          allowFontScaling={false}
          style={isNarrow && styles.narrowCaption}>
          {t('stepDetail.ofPages', {count: pageCount})}
        </Caption>
      </ProgressDial>
      {groups.length > 1 && (
        <SegmentedControl
          label={t('stepDetail.pageRange')}
          options={groups}
          value={groupOffset}
          onChange={setGroupOffset}
        />
      )}
      <View style={styles.grid}>
        {pageNumbers
          .slice(groupOffset, groupOffset + PAGES_PER_GROUP)
          .map(pageNumber => (
            <PageCell
              key={pageNumber}
              pageNumber={pageNumber}
              isFinished={finishedNumbers.has(pageNumber)}
              isNarrow={isNarrow}
              tint={tint}
              onChange={onChange}
            />
          ))}
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  finishedCount: {fontSize: 38, lineHeight: 44},
  narrowCaption: {fontSize: 11, lineHeight: 14},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
  },
  cell: {width: '16.66%', padding: CELL_PADDING},
  fiveColumnCell: {width: '19.99%'},
  page: {
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
