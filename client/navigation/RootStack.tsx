import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { LiveSessionScreen } from "@/screens/liveSession/LiveSessionScreen";
import { PairMonitorScreen } from "@/screens/pairMonitor/PairMonitorScreen";
import { SummaryScreen } from "@/screens/summary/SummaryScreen";

import type { RootStackParamList } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
        <Stack.Screen name="PairMonitor" component={PairMonitorScreen} />
        <Stack.Screen
          name="LiveSession"
          component={LiveSessionScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Summary" component={SummaryScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
