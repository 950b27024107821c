export type HolidaysRefusal = "HOLIDAY_EXISTS";
