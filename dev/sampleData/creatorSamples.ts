import type {Language} from '../../lib/Domain/entities';
import type {Samples} from './buildRecords';

/** One creator's season. `lostDayCount` moves every date into the past without adding progress. */
export const createCreatorSamples = (
  language: Language,
  lostDayCount: number,
): Samples => {
  const selectText = (en: string, ja: string): string => ({en, ja})[language];
  const shiftOffset = (offset: number): number => offset - lostDayCount;
  return {
    works: [
      {
        title: selectText('Starlight Post Office', '星あかり郵便局'),
        category: 'fanBook',
        startOffset: shiftOffset(-21),
        submissionOffset: shiftOffset(19),
        eventOffset: shiftOffset(31),
        progress: [100, 85, 5],
        notes: [
          {
            text: selectText(
              'Matte cover, 50 copies.',
              '表紙はマットPP、50部。',
            ),
          },
          {
            text: selectText(
              'Page 12: redraw the hands.',
              '12ページの手を描き直す。',
            ),
            stepIndex: 1,
          },
        ],
      },
      {
        title: selectText('Rainy Day Café', '雨の日カフェ'),
        category: 'comic',
        startOffset: shiftOffset(-20),
        submissionOffset: shiftOffset(50),
        eventOffset: shiftOffset(66),
        isPlannedByHours: true,
        pageCount: 32,
        progress: [100, 56],
        deadlines: [
          {
            name: selectText('Early bird', '早割'),
            offset: shiftOffset(50),
            time: null,
          },
          {
            name: selectText('Regular', '通常'),
            offset: shiftOffset(57),
            time: '10:00',
          },
          {
            name: selectText('Surcharge', '割増'),
            offset: shiftOffset(61),
            time: '10:00',
          },
        ],
        notes: [
          {text: selectText('3 mm bleed, 600 dpi.', '塗り足し3mm、600dpi。')},
        ],
      },
      {
        title: selectText('Acrylic stand', 'アクリルスタンド'),
        category: 'goods',
        startOffset: shiftOffset(-2),
        submissionOffset: shiftOffset(33),
        eventOffset: shiftOffset(66),
      },
      {
        title: selectText('Spring postcard set', '春のポストカードセット'),
        category: 'illustration',
        startOffset: -45,
        submissionOffset: -20,
        eventOffset: 14,
        status: 'completed',
      },
      {
        title: selectText('Winter anthology', '冬のアンソロジー'),
        category: 'comic',
        startOffset: -170,
        submissionOffset: -122,
        status: 'archived',
        progress: [100, 70],
      },
    ],
    templates: [
      {
        name: selectText('Copy book', 'コピー本'),
        steps: [
          {name: selectText('Plot', 'プロット'), weightDays: 2, estimate: null},
          {
            name: selectText('Drawing', '作画'),
            weightDays: 8,
            estimate: {unit: 'page', minutes: 120},
          },
          {name: selectText('Printing', '印刷'), weightDays: 1, estimate: null},
          {name: selectText('Binding', '製本'), weightDays: 1, estimate: null},
        ],
      },
    ],
  };
};
