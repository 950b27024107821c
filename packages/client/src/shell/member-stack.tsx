import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { createElement, type ReactElement } from "react";
import { areWellFormed } from "../navigation/parameters.ts";
import type { NamedScreen } from "../navigation/screens-context.ts";
import { ScreenFrame } from "./screen-frame.tsx";
import { screens } from "./screens.ts";
import { SyncStrip } from "./sync-status/sync-strip.tsx";

export const Stack = createNativeStackNavigator();

/** A link to a screen that is already open changes only its parameters. What was typed must not pass to another record. */
function recordOf(params: object = {}): string | undefined {
  return "id" in params ? String(params.id) : undefined;
}

/** A function, not a component: a navigator takes only its own `Screen` elements as children. */
export function stackScreen({ name, component }: NamedScreen, options: NativeStackNavigationOptions): ReactElement {
  return (
    <Stack.Screen key={name} name={name} options={options}>
      {({ route }) => (
        <ScreenFrame above={name !== "sync" && <SyncStrip />}>
          {areWellFormed(route.params)
            ? createElement(component, { ...route.params, key: recordOf(route.params) })
            : createElement(screens.notFound.component)}
        </ScreenFrame>
      )}
    </Stack.Screen>
  );
}
