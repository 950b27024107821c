import { useContext, type Context } from "react";

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error("This component is outside the provider that it needs.");
  return value;
}
