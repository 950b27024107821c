import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useDevice } from "../../device/device-context.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Icon } from "../icon.tsx";
import { useKeptVisible } from "../layout/scroller.tsx";
import { useToolbarStyle } from "../layout/toolbar.tsx";
import { MAX_TEXT_SCALE } from "../text.tsx";
import { space, TARGET, useColours } from "../theme.ts";
import { Field, useFieldStyles, type FieldProps } from "./field.tsx";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

/** The keyboard and autofill that each kind of value needs. */
const KINDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  note: { multiline: true },
  code: { autoCapitalize: "characters", autoCorrect: false },
  email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
  url: { ...VERBATIM, inputMode: "url" },
  whole: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  /** For a colon or a minus sign, which the decimal keypad lacks. */
  figure: { ...VERBATIM, keyboardType: "numbers-and-punctuation" },
  oneTimeCode: { inputMode: "numeric", autoComplete: "one-time-code" },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: "new-password" },
  secret: { ...VERBATIM, secureTextEntry: true, autoComplete: "off" },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps {
  kind?: keyof typeof KINDS;
  placeholder?: string;
  autoFocus?: boolean;
  value: string;
  onChange: (text: string) => void;
  /** The Enter key. */
  onSubmit?: () => void;
}

export function TextField({
  kind = "text",
  placeholder,
  autoFocus,
  value,
  onChange,
  onSubmit,
  ...field
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const colours = useColours();
  const keptVisible = useKeptVisible();
  return (
    <Field {...field}>
      <TextInput
        {...KINDS[kind]}
        {...keptVisible}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        aria-label={field.label}
        placeholder={placeholder}
        placeholderTextColor={colours.muted}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.box, styles.typed, kind === "note" && styles.lines, field.error !== undefined && styles.invalid]}
      />
    </Field>
  );
}

interface SearchFieldProps extends Pick<TextFieldProps, "value" | "onChange"> {
  /** Takes the focus at a desk. On a phone the keyboard would cover the choices. */
  inPicker?: boolean;
}

export function SearchField({ value, onChange, inPicker }: SearchFieldProps): ReactNode {
  const { page } = useDevice();
  const t = useCommonText();
  const styles = useFieldStyles();
  const colours = useColours();
  const inToolbar = useToolbarStyle();
  return (
    <View style={[searchStyles.frame, inToolbar && searchStyles.short]}>
      <TextInput
        {...VERBATIM}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        autoFocus={inPicker && page?.hasMouse}
        role="searchbox"
        inputMode="search"
        aria-label={t("search")}
        placeholder={t("search")}
        placeholderTextColor={colours.muted}
        value={value}
        onChangeText={onChange}
        style={[styles.box, styles.typed, searchStyles.input, inToolbar]}
      />
      <View style={searchStyles.icon}>
        <Icon icon={Search} size={18} />
      </View>
    </View>
  );
}

const searchStyles = StyleSheet.create({
  frame: { justifyContent: "center" },
  short: { flexGrow: 1, flexBasis: 140, maxWidth: 260 },
  input: { paddingLeft: TARGET - space.xs },
  icon: { position: "absolute", left: space.m, pointerEvents: "none" },
});
