import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { createFakePhone } from "../fakePhone";
import { advanceTime } from "./renderApp";
import { renderComponent } from "./renderComponent";

const Stack = createNativeStackNavigator();

/** Renders one screen as the only route of a stack, with the route parameters `params`. */
export async function renderScreen(component: ComponentType, params: object): Promise<void> {
  const phone = createFakePhone();
  renderComponent(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Screen" component={component} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    phone,
  );
  await advanceTime(phone, 0);
}
