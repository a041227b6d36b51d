import {CATEGORIES} from '../../lib/Domain/entities';
import type {Samples, WorkSample} from './buildRecords';

const WORKS_PER_UNIT = 30;
const NOTES_PER_UNIT = 200;
const ACTIVE_WORK_INTERVAL = 10;

/** Each unit of `scale` is 30 works, 3 of them active, and 200 notes. A third are planned by hours. */
export const createBulkSamples = (scale: number): Samples => {
  const workCount = WORKS_PER_UNIT * scale;
  const works = Array.from({length: workCount}, (_, index): WorkSample => {
    const isActive = index % ACTIVE_WORK_INTERVAL === 0;
    const isPlannedByHours = index % 3 === 0;
    const submissionOffset = isActive
      ? (isPlannedByHours ? 50 : 15) + (index % 13)
      : -5 - 3 * index;
    const noteCount = Math.ceil((NOTES_PER_UNIT * scale - index) / workCount);
    const inactiveStatus = index % 7 === 0 ? 'archived' : 'completed';
    return {
      title: `Volume ${index + 1}`,
      category: isActive ? 'comic' : CATEGORIES[index % CATEGORIES.length],
      status: isActive ? 'active' : inactiveStatus,
      startOffset: submissionOffset - 75,
      submissionOffset,
      eventOffset: submissionOffset + 12,
      isPlannedByHours,
      pageCount: 32,
      progress: [100, 25],
      notes: Array.from({length: noteCount}, (__, noteIndex) => ({
        text: `Page ${noteIndex + 1}: check the bleed and the lettering before export.`,
        stepIndex: noteIndex % 2 === 0 ? 0 : undefined,
      })),
    };
  });
  return {works, templates: []};
};
