export const expensesScreens = {};
