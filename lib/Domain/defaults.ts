import type {Language, Records, Settings} from './entities';
import {BUILT_IN_TEMPLATES} from './templates';
import {DEFAULT_WORKING_HOURS} from './workingHours';

/** The database content of a new install. */
export const INITIAL_RECORDS: Records = {
  works: [],
  notes: [],
  templates: BUILT_IN_TEMPLATES,
  workingHours: DEFAULT_WORKING_HOURS,
};

export const createDefaultSettings = (language: Language): Settings => ({
  mascotEnabled: true,
  language,
  reminderEnabled: false,
  reminderTime: '09:00',
  reminderOffered: false,
});
