import type { ReactNode } from "react";
import { Loaded } from "../../ui/loaded.tsx";
import { useWeekReview, WeekReview } from "./week-review.tsx";

export default function RequestDetail({ id }: { id: string }): ReactNode {
  return <Loaded query={useWeekReview(id)}>{({ review }) => <WeekReview {...review} />}</Loaded>;
}
