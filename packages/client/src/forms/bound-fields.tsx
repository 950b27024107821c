import { Refusal } from "@hr/rules/refusals/refusal";
import { createFormHookContexts } from "@tanstack/react-form";
import { createContext, useContext, type ReactNode } from "react";
import { useFailureText } from "../refusals/use-failure-text.ts";
import { DurationField, type DurationFieldProps } from "../ui/fields/duration-field.tsx";
import { Field, type FieldProps } from "../ui/fields/field.tsx";
import { LookupField, type Choice, type LookupFieldProps } from "../ui/fields/lookup-field.tsx";
import { MomentField, type MomentFieldProps } from "../ui/fields/moment-field.tsx";
import { Segments } from "../ui/fields/segments.tsx";
import { SelectField, type SelectFieldProps } from "../ui/fields/select-field.tsx";
import { SwitchField } from "../ui/fields/switch-field.tsx";
import { TextField, type TextFieldProps } from "../ui/fields/text-field.tsx";

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** Why the form's last submission failed. */
export const FailureContext = createContext<unknown>(null);

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

type Unbound<Props> = Omit<Props, "value" | "onChange" | "error" | "mode">;

/** The value and refusal of the enclosing `form.Field`, for a control of a feature's own. */
export function useBinding<Value>(): Binding<Value> {
  const field = useFieldContext<Value>();
  const failure = useContext(FailureContext);
  const failureText = useFailureText();
  const isOwn = failure instanceof Refusal && failure.field === field.name;
  return {
    value: field.state.value,
    onChange: (value) => field.handleChange(() => value),
    error: isOwn ? failureText(failure) : undefined,
  };
}

function BoundText(props: Unbound<TextFieldProps>): ReactNode {
  return <TextField {...props} {...useBinding<string>()} />;
}

function BoundDuration(props: Unbound<DurationFieldProps>): ReactNode {
  return <DurationField {...props} {...useBinding<string>()} />;
}

function BoundSwitch(props: Unbound<FieldProps>): ReactNode {
  return <SwitchField {...props} {...useBinding<boolean>()} />;
}

function BoundDate(props: Unbound<MomentFieldProps>): ReactNode {
  return <MomentField mode="date" {...props} {...useBinding<string>()} />;
}

function BoundTime(props: Unbound<MomentFieldProps>): ReactNode {
  return <MomentField mode="time" {...props} {...useBinding<string>()} />;
}

function BoundSelect<Value>(props: Unbound<SelectFieldProps<Value>>): ReactNode {
  return <SelectField {...props} {...useBinding<Value>()} />;
}

function BoundLookup(props: Unbound<LookupFieldProps>): ReactNode {
  return <LookupField {...props} {...useBinding<Choice | null>()} />;
}

function BoundSegments<Value>({ options, ...field }: Unbound<SelectFieldProps<Value>>): ReactNode {
  const { error, ...binding } = useBinding<Value>();
  return (
    <Field {...field} error={error}>
      <Segments wrap label={field.label} options={options} {...binding} />
    </Field>
  );
}

export const boundFields = {
  Text: BoundText,
  Duration: BoundDuration,
  Switch: BoundSwitch,
  Date: BoundDate,
  Time: BoundTime,
  Select: BoundSelect,
  Lookup: BoundLookup,
  Segments: BoundSegments,
};
