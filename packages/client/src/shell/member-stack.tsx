import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { lazy, type ReactElement } from "react";
import ExpensesScreen from "../features/expenses/list/expenses-screen.tsx";
import type { NamedScreen } from "./menu.ts";
import { ScreenFrame } from "./screen-frame.tsx";
import { SyncStrip } from "./sync-strip.tsx";

/** Every screen waits for the queue's script, but for the expense list, which can be read without it. */
const ScreenByName = lazy(async () => (await import("./writing.ts")).loadScreens());

export const Stack = createNativeStackNavigator();

/** A link to a screen that is already open changes only its parameters. What was typed must not pass to another record. */
function recordOf(params: object = {}): string | undefined {
  return "id" in params ? String(params.id) : undefined;
}

/** A function, not a component: a navigator takes only its own `Screen` elements as children. */
export function stackScreen({ name }: NamedScreen, options: NativeStackNavigationOptions): ReactElement {
  return (
    <Stack.Screen key={name} name={name} options={options}>
      {({ route }) => (
        <ScreenFrame above={name !== "sync" && <SyncStrip />}>
          {name === "expenses" ? (
            <ExpensesScreen {...route.params} />
          ) : (
            <ScreenByName key={recordOf(route.params)} name={name} params={route.params} />
          )}
        </ScreenFrame>
      )}
    </Stack.Screen>
  );
}
