export type TripsRefusal = "TRIP_NOT_OPEN";
