import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { MinimizedSessionBar } from "@/components/session/MinimizedSessionBar";
import { TabBar } from "@/components/TabBar";
import { HistoryScreen } from "@/screens/history/HistoryScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { RecordsScreen } from "@/screens/records/RecordsScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";

import type { TabParamList } from "./routes";

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} accessory={<MinimizedSessionBar />} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
