import { useRoute } from "@react-navigation/native";
import { useNavigator } from "./use-navigator.ts";

type State<Value> = [Value | undefined, (value: Value | undefined) => void];

/** State that is kept in the screen's address, so that a reload, Back and a link all show the same rows. */
export function useAddressText(name: string): State<string> {
  const navigator = useNavigator();
  const params: Record<string, unknown> = { ...useRoute().params };
  const value = params[name];
  return [
    typeof value === "string" && value !== "" ? value : undefined,
    (next) => navigator.setParams({ [name]: next }),
  ];
}

/** The same for one of a few known values. */
export function useAddressChoice<Value extends string>(name: string, values: readonly Value[]): State<Value> {
  const [text, setText] = useAddressText(name);
  return [values.find((value) => value === text), setText];
}
