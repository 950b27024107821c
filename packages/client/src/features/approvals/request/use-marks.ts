import { useState } from "react";
import type { SentBack } from "../../../slots.ts";

export type MarksOf = (stepId: string) => SentBack;

/** The lines marked to be sent back. Each step has its own, since a report that is submitted again may have others. */
export function useMarks(): MarksOf {
  const [idsByStep, setIdsByStep] = useState<Record<string, string[]>>({});
  return (stepId) => {
    const ids = idsByStep[stepId] ?? [];
    const toggled = (id: string): string[] => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
    return { ids, toggle: (id) => setIdsByStep({ ...idsByStep, [stepId]: toggled(id) }) };
  };
}
