import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC, ReactElement} from 'react';
import {CalendarScreen} from '../Screens/Calendar/CalendarScreen';
import {DeadlinesScreen} from '../Screens/Deadlines/DeadlinesScreen';
import {EditStepsScreen} from '../Screens/EditSteps/EditStepsScreen';
import {EditWorkScreen} from '../Screens/EditWork/EditWorkScreen';
import {LicensesScreen} from '../Screens/Licenses/LicensesScreen';
import {NewWorkScreen} from '../Screens/NewWork/NewWorkScreen';
import {NoteEditorScreen} from '../Screens/NoteEditor/NoteEditorScreen';
import {PrivacyScreen} from '../Screens/Privacy/PrivacyScreen';
import {RescheduleScreen} from '../Screens/Reschedule/RescheduleScreen';
import {RestoreScreen} from '../Screens/Restore/RestoreScreen';
import {RestoreHelpScreen} from '../Screens/RestoreHelp/RestoreHelpScreen';
import {SettingsScreen} from '../Screens/Settings/SettingsScreen';
import {ShareScreen} from '../Screens/Share/ShareScreen';
import {SpecialDayScreen} from '../Screens/SpecialDay/SpecialDayScreen';
import {StepDetailScreen} from '../Screens/StepDetail/StepDetailScreen';
import {TemplateEditorScreen} from '../Screens/TemplateEditor/TemplateEditorScreen';
import {TemplatesScreen} from '../Screens/Templates/TemplatesScreen';
import {TodayScreen} from '../Screens/Today/TodayScreen';
import {WorkDetailScreen} from '../Screens/WorkDetail/WorkDetailScreen';
import {WorkingHoursScreen} from '../Screens/WorkingHours/WorkingHoursScreen';
import {WorksScreen} from '../Screens/Works/WorksScreen';
import type {StackParams, TabParams} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

// A frozen tab skips re-rendering until it is focused again. Today stays live,
// because it pauses the mascot when it loses focus.
const Tabs: FC = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenOptions={{headerShown: false, freezeOnBlur: true}}>
    <Tab.Screen
      name="Today"
      component={TodayScreen}
      options={{freezeOnBlur: false}}
    />
    <Tab.Screen name="Calendar" component={CalendarScreen} />
    <Tab.Screen name="Works" component={WorksScreen} />
    <Tab.Screen name="Templates" component={TemplatesScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export const Navigator: FC = () => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="WorkDetail" component={WorkDetailScreen} />
    {/* A back swipe from anywhere on the screen would take drags from the slider. */}
    <Stack.Screen
      name="StepDetail"
      component={StepDetailScreen}
      options={{fullScreenGestureEnabled: false}}
    />
    <Stack.Screen name="Share" component={ShareScreen} />
    <Stack.Screen name="WorkingHours" component={WorkingHoursScreen} />
    <Stack.Screen name="RestoreHelp" component={RestoreHelpScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    {/* Editors are ordinary cards: an iOS modal would cover the toast host. */}
    <Stack.Group
      screenOptions={{animation: 'slide_from_bottom', gestureEnabled: false}}>
      <Stack.Screen name="NewWork" component={NewWorkScreen} />
      <Stack.Screen name="EditWork" component={EditWorkScreen} />
      <Stack.Screen name="EditSteps" component={EditStepsScreen} />
      <Stack.Screen name="Deadlines" component={DeadlinesScreen} />
      <Stack.Screen name="Reschedule" component={RescheduleScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      <Stack.Screen name="SpecialDay" component={SpecialDayScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Group>
  </Stack.Navigator>
);
