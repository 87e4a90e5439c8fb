export const exportHandlers = {};
export const exportFileRoutes = [];
