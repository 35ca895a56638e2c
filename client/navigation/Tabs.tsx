import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { TabBar } from "@/components/TabBar";

import type { TabParamList } from "./routes";

const Tab = createBottomTabNavigator<TabParamList>();
const Blank = (): null => null;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={Blank} />
      <Tab.Screen name="History" component={Blank} />
      <Tab.Screen name="Records" component={Blank} />
      <Tab.Screen name="Settings" component={Blank} />
    </Tab.Navigator>
  );
}
