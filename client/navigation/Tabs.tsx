import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { TabBar } from "@/components/TabBar";
import { HistoryScreen } from "@/screens/history/HistoryScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";

import type { TabParamList } from "./routes";

const Tab = createBottomTabNavigator<TabParamList>();
const Blank = (): null => null;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Records" component={Blank} />
      <Tab.Screen name="Settings" component={Blank} />
    </Tab.Navigator>
  );
}
