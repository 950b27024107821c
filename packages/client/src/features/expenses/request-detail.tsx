import type { ReactNode } from "react";

export default function RequestDetail(_props: { id: string }): ReactNode {
  return null;
}
