export const searchHandlers = {};
export const searchFileRoutes = [];
