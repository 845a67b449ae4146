import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectResultDraft, selectSettings } from '../../redux/userData/userDataSelectors';
import { AboutReferenceScreen } from '../screens/AboutReference/AboutReferenceScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { DayDoneScreen } from '../screens/DayDone/DayDoneScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PrivacyScreen } from '../screens/Legal/PrivacyScreen';
import { TermsScreen } from '../screens/Legal/TermsScreen';
import { SubscriptionScreen } from '../screens/Paywall/SubscriptionScreen';
import { PlanDetailScreen } from '../screens/PlanDetail/PlanDetailScreen';
import { PlanOfferScreen } from '../screens/PlanOffer/PlanOfferScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ReminderOfferScreen } from '../screens/Reminder/ReminderOfferScreen';
import { ReminderScreen } from '../screens/Reminder/ReminderScreen';
import { FirstRunScreen } from '../screens/Safety/FirstRunScreen';
import { SafetyScreen } from '../screens/Safety/SafetyScreen';
import { SessionScreen } from '../screens/Session/SessionScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TestDetailScreen } from '../screens/TestDetail/TestDetailScreen';
import { TestResultScreen } from '../screens/TestResult/TestResultScreen';
import { TestRunScreen } from '../screens/TestRun/TestRunScreen';
import { TestSavedScreen } from '../screens/TestSaved/TestSavedScreen';
import { TestSetupScreen } from '../screens/TestSetup/TestSetupScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import type { RouteParams } from './routes';
import { useReminderPress } from './useReminderPress';

const Stack = createNativeStackNavigator<RouteParams>();

const UNSAVED_RESULT_STATE = {
  routes: [{ name: 'Home' }, { name: 'TestResult', params: { isRecovered: true } }],
};

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isFirstRun = useAppSelector((state) => !selectSettings(state).safetyAcknowledgedAt);
  // Read once: a subscription would render the whole navigator again whenever a test is saved.
  const store = useAppStore();
  const [hasUnsavedResult] = useState(() => selectResultDraft(store.getState()) !== null);
  const navigation = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  useReminderPress(isReady ? navigation : null);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigation}
      initialState={hasUnsavedResult ? UNSAVED_RESULT_STATE : undefined}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Upstanding' }}>
        {isFirstRun ? (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        ) : (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="TestSetup" component={TestSetupScreen} />
            <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
              <Stack.Screen name="TestRun" component={TestRunScreen} />
              <Stack.Screen name="TestResult" component={TestResultScreen} />
              <Stack.Screen name="Session" component={SessionScreen} />
            </Stack.Group>
            <Stack.Screen name="TestSaved" component={TestSavedScreen} />
            <Stack.Screen name="PlanOffer" component={PlanOfferScreen} />
            <Stack.Screen name="ReminderOffer" component={ReminderOfferScreen} />
            <Stack.Screen name="Today" component={TodayScreen} />
            <Stack.Screen name="DayDone" component={DayDoneScreen} />
            <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="TestDetail" component={TestDetailScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Reminder" component={ReminderScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen name="Safety" component={SafetyScreen} />
            <Stack.Screen name="AboutReference" component={AboutReferenceScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
