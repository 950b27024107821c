import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import type { NamedScreen } from "./menu.ts";
import { ScreenFrame } from "./screen-frame.tsx";
import { SyncStrip } from "./sync-strip.tsx";

export const Stack = createNativeStackNavigator();

/** A link to a screen that is already open changes only its parameters. What was typed must not pass to another record. */
function recordOf(params: object = {}): string | undefined {
  return "id" in params ? String(params.id) : undefined;
}

/** A function, not a component: a navigator takes only its own `Screen` elements as children. */
export function stackScreen({ name, Component }: NamedScreen, options: NativeStackNavigationOptions): ReactElement {
  return (
    <Stack.Screen key={name} name={name} options={options}>
      {({ route }) => (
        <ScreenFrame above={name !== "sync" && <SyncStrip />}>
          <Component key={recordOf(route.params)} {...route.params} />
        </ScreenFrame>
      )}
    </Stack.Screen>
  );
}
