export const approvalsScreens = {};
