import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import type { NamedScreen } from "./menu.ts";
import { ScreenFrame } from "./screen-frame.tsx";
import { SyncStrip } from "./sync-strip.tsx";

export const Stack = createNativeStackNavigator();

/** A function, not a component: a navigator takes only its own `Screen` elements as children. */
export function stackScreen({ name, Component }: NamedScreen, options: NativeStackNavigationOptions): ReactElement {
  return (
    <Stack.Screen key={name} name={name} options={options}>
      {({ route }) => (
        <ScreenFrame above={name !== "sync" && <SyncStrip />}>
          <Component {...route.params} />
        </ScreenFrame>
      )}
    </Stack.Screen>
  );
}
