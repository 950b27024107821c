import type { SignInRequirement } from "@hr/rules/accounts/sign-in-requirements";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { lazy, useState, type ReactNode } from "react";
import { ApiContext } from "../api/api-context.ts";
import { createQueryClient } from "../api/query-client.ts";
import { useSession } from "../session/session-context.ts";
import { defineText } from "../text/define-text.ts";
import { ScreenFrame } from "./screen-frame.tsx";
import { useNavigationTheme } from "./use-navigation-theme.ts";
import { useStackOptions } from "./use-stack-options.tsx";

const SignInScreen = lazy(() => import("../features/accounts/sign-in-screen.tsx"));
const WelcomeScreen = lazy(() => import("../features/accounts/welcome-screen.tsx"));
const LeftScreen = lazy(() => import("../features/accounts/left-screen.tsx"));
const SingleSignOnRequiredScreen = lazy(() => import("../features/accounts/single-sign-on-required-screen.tsx"));
const SecondFactorScreen = lazy(() => import("../features/accounts/second-factor/second-factor-screen.tsx"));
const NewOrganisationScreen = lazy(() => import("../features/organisation/new-organisation-screen.tsx"));

const Stack = createNativeStackNavigator();

const useText = defineText("entrance", {
  signIn: { en: "Sign in", it: "Accedi" },
  secondFactor: { en: "Second factor", it: "Secondo fattore" },
  welcome: { en: "Your organisations", it: "Le tue organizzazioni" },
  newOrganisation: { en: "New organisation", it: "Nuova organizzazione" },
});

type Stage = "signedOut" | "lapsed" | "noOrganisation" | "left" | SignInRequirement;

/** The screens before there is a member. They leave the address alone, so a link still opens its screen afterwards. */
export function SignInStack({ stage }: { stage: Stage }): ReactNode {
  const t = useText();
  const { api } = useSession();
  const theme = useNavigationTheme();
  const stackOptions = useStackOptions();
  const [queryClient] = useState(createQueryClient);
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer theme={theme}>
          <Stack.Navigator
            screenOptions={stackOptions}
            screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
          >
            {stage === "noOrganisation" && (
              <>
                <Stack.Screen name="welcome" options={{ title: t("welcome") }}>
                  {({ navigation }) => <WelcomeScreen onCreate={() => navigation.navigate("newOrganisation")} />}
                </Stack.Screen>
                <Stack.Screen
                  name="newOrganisation"
                  component={NewOrganisationScreen}
                  options={{ title: t("newOrganisation") }}
                />
              </>
            )}
            {stage === "left" && <Stack.Screen name="left" component={LeftScreen} options={{ title: t("welcome") }} />}
            {stage === "singleSignOn" && (
              <Stack.Screen
                name="singleSignOn"
                component={SingleSignOnRequiredScreen}
                options={{ title: t("signIn") }}
              />
            )}
            {stage === "secondFactor" && (
              <Stack.Screen name="secondFactor" component={SecondFactorScreen} options={{ title: t("secondFactor") }} />
            )}
            {(stage === "signedOut" || stage === "lapsed") && (
              <Stack.Screen name="signIn" options={{ title: t("signIn"), headerShown: false }}>
                {() => <SignInScreen lapsed={stage === "lapsed"} />}
              </Stack.Screen>
            )}
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </ApiContext>
  );
}
