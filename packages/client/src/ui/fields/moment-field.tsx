import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useDevice } from "../../device/device-context.ts";
import type { MomentInputProps } from "../../device/device.ts";
import { useCommonText } from "../../text/common-text.ts";
import { IconButton } from "../button.tsx";
import { Inline, Stack } from "../layout/stack.tsx";
import { Field, type FieldProps } from "./field.tsx";

export interface MomentFieldProps extends FieldProps, Omit<MomentInputProps, "invalid"> {
  optional?: boolean;
}

/** A date or a time of day, from the system's own picker. */
export function MomentField({ mode, value, optional, onChange, ...field }: MomentFieldProps): ReactNode {
  const t = useCommonText();
  const { MomentInput } = useDevice();
  return (
    <Field {...field}>
      <Inline gap="xs">
        <Stack grow>
          <MomentInput
            mode={mode}
            label={field.label}
            value={value}
            invalid={field.error !== undefined}
            onChange={onChange}
          />
        </Stack>
        {optional && value !== "" && (
          <IconButton icon={X} label={t("clear", { label: field.label })} onPress={() => onChange("")} />
        )}
      </Inline>
    </Field>
  );
}
