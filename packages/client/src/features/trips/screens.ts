export const tripsScreens = {};
