import { HeaderBackButton } from "@react-navigation/elements";
import { useNavigation } from "@react-navigation/native";
import type { NativeStackHeaderBackProps, NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useCommonText } from "../text/common-text.ts";

/** A phone has the system's back arrow. The navigator's own, for a browser, is labelled in English only. */
export function useStackOptions(): NativeStackNavigationOptions {
  const t = useCommonText();
  return {
    headerBackButtonDisplayMode: "minimal",
    headerBackTitle: t("back"),
    headerLeft: Platform.OS === "web" ? (props) => props.canGoBack && <BackArrow {...props} /> : undefined,
  };
}

function BackArrow(props: NativeStackHeaderBackProps): ReactNode {
  const navigation = useNavigation();
  return <HeaderBackButton {...props} accessibilityLabel={props.label} onPress={() => navigation.goBack()} />;
}
