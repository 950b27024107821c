import { Refusal } from "@hr/rules/refusals/refusal";
import { createFormHook, useStore, type DeepKeys } from "@tanstack/react-form";
import { useEffect, useRef, useState } from "react";
import { useShowFailure } from "../ui/overlays/use-show-failure.ts";
import { boundFields, fieldContext, formContext } from "./bound-fields.tsx";
import { isSame } from "./merge-edits.ts";

const { useAppForm } = createFormHook({ fieldContext, formContext, fieldComponents: boundFields, formComponents: {} });

/** What a save answers when a question of its own was declined. The changes then still count as unsaved. */
export const NOT_SAVED = Symbol("not saved");

type Save<Values> = (values: Values) => Promise<unknown>;

interface Options<Values> {
  initial: Values;
  /** Checks the values with the rules and sends them. Whatever it throws is shown, and the values stay. */
  save: Save<Values>;
}

/** What a form's frame needs to know. */
export interface FormStatus {
  failure: unknown;
  /** The failure names one of the form's fields, and stands beside it. */
  failureHasField: boolean;
  busy: boolean;
  unsaved: boolean;
  submit: () => void;
}

export type Form<Values> = ReturnType<typeof useForm<Values>>;

/** A form can be left while its save is still under way. A failure then comes as a toast. */
function useFailure(): [unknown, (failure: unknown) => void] {
  const [failure, setFailure] = useState<unknown>(null);
  const showFailure = useShowFailure();
  const wasLeft = useRef(false);
  useEffect(() => {
    wasLeft.current = false;
    return () => {
      wasLeft.current = true;
    };
  }, []);
  return [failure, (next) => (wasLeft.current && next !== null ? showFailure(next) : setFailure(next))];
}

export function useForm<Values>({ initial, save }: Options<Values>) {
  const [failure, setFailure] = useFailure();
  // Later loads of the record must not replace what is being typed.
  const [saved, setSaved] = useState(initial);

  const form = useAppForm({
    defaultValues: saved,
    onSubmitMeta: { save },
    listeners: { onChange: () => setFailure(null) },
    async onSubmit({ value, meta }) {
      setFailure(null);
      try {
        if ((await meta.save(value)) !== NOT_SAVED) setSaved(value);
      } catch (error) {
        setFailure(error);
      }
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const busy = useStore(form.store, (state) => state.isSubmitting);
  const fieldStates = useStore(form.store, (state) => state.fieldMetaBase);

  function submitWith(otherSave: Save<Values>): void {
    if (!form.state.isSubmitting) void form.handleSubmit({ save: otherSave });
  }

  const fields: Record<string, { instance: unknown } | undefined> = form.fieldInfo;
  return {
    Field: form.AppField,
    values,
    set: form.setFieldValue,
    replace: (next: Values): void => form.reset(next, { keepDefaultValues: true }),
    /** True from a field's first change on, even if that left its value as it was. */
    isEdited: (name: DeepKeys<Values>): boolean => fieldStates[name]?.isDirty === true,
    failure,
    failureHasField: failure instanceof Refusal && Boolean(fields[failure.field ?? ""]?.instance),
    busy,
    unsaved: !isSame(values, saved),
    submit: (): void => submitWith(save),
    /** For a second button, such as Submit beside Save. */
    submitWith,
  };
}
