export const leaveScreens = {};
