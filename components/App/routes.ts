import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CalendarDate} from '../../lib/Domain/dates';

export type TabParams = {
  Today: undefined;
  Calendar: undefined;
  Works: undefined;
  Templates: undefined;
  Settings: undefined;
};

/** What the template editor starts from. */
export type TemplateSource =
  | {type: 'blank'}
  | {type: 'edit' | 'duplicate'; templateId: string}
  | {type: 'work'; workId: string};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewWork: undefined;
  WorkDetail: {workId: string; isNew?: boolean};
  StepDetail: {workId: string; stepId: string};
  EditWork: {workId: string};
  EditSteps: {workId: string};
  Deadlines: {workId: string};
  Reschedule: {workId: string};
  Share: {workId: string};
  NoteEditor: {
    workId: string;
    noteId: string;
    stepId: string | null;
    isRecovered?: boolean;
  };
  TemplateEditor: {source: TemplateSource};
  WorkingHours: undefined;
  SpecialDay: {date: CalendarDate | null};
  Restore: undefined;
  RestoreHelp: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
