export type AttendanceRefusal = "IN_AFTER_IN" | "OUT_WITHOUT_IN" | "PUNCH_OUT_OF_ORDER" | "DEVICE_CLOCK_WRONG";
