import type { MomentInputProps } from "@hr/client/device/device.ts";
import { radius, space, useColours } from "@hr/client/ui/theme.ts";
import type { ReactNode } from "react";

export function MomentInput({ mode, label, value, invalid, onChange }: MomentInputProps): ReactNode {
  const colours = useColours();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      max={mode === "date" ? "2199-12-31" : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: 48,
        padding: `0 ${space.m}px`,
        border: `1px solid ${invalid ? colours.bad : colours.outline}`,
        borderRadius: radius.control,
        background: colours.surface,
        color: colours.ink,
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      }}
    />
  );
}
