export type LeaveRefusal = "LEAVE_OVERLAPS";
