import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStore } from '@/hooks/useAppStore';
import { useColors, useIsDarkScheme } from '@/hooks/useColors';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { ApplicantScreen } from '@/screens/applicant/ApplicantScreen';
import { ChecklistScreen } from '@/screens/checklist/ChecklistScreen';
import { CopyAnswersScreen } from '@/screens/copyAnswers/CopyAnswersScreen';
import { DedicationScreen } from '@/screens/dedication/DedicationScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { NewRequestScreen } from '@/screens/newRequest/NewRequestScreen';
import { NextStepsScreen } from '@/screens/nextSteps/NextStepsScreen';
import { OverviewScreen } from '@/screens/overview/OverviewScreen';
import { ParkDetailScreen } from '@/screens/parkDetail/ParkDetailScreen';
import { ParkPickerScreen } from '@/screens/parkPicker/ParkPickerScreen';
import { PreviewScreen } from '@/screens/preview/PreviewScreen';
import { RequestTypeScreen } from '@/screens/requestType/RequestTypeScreen';
import { RequestsScreen } from '@/screens/requests/RequestsScreen';
import { SignatureScreen } from '@/screens/signature/SignatureScreen';

import type { RootStackParams } from './routes';

const Stack = createStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const { flushEdits } = useAppStore();
  const { background } = useColors();
  const baseTheme = useIsDarkScheme() ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenListeners={{ blur: flushEdits, beforeRemove: flushEdits }}
        screenOptions={{
          headerShown: false,
          // A covered FlashList that loses its size re-measures in a loop.
          detachPreviousScreen: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Requests" component={RequestsScreen} />
        <Stack.Screen name="NewRequest" component={NewRequestScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Overview" component={OverviewScreen} />
        <Stack.Screen name="RequestType" component={RequestTypeScreen} />
        <Stack.Screen name="ParkPicker" component={ParkPickerScreen} />
        <Stack.Screen name="ParkDetail" component={ParkDetailScreen} />
        <Stack.Screen name="Applicant" component={ApplicantScreen} />
        <Stack.Screen name="Dedication" component={DedicationScreen} />
        {/* The back swipe would take a stroke that starts near the left edge. */}
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="NextSteps" component={NextStepsScreen} />
        <Stack.Screen name="CopyAnswers" component={CopyAnswersScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
