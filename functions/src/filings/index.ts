export const filingHandlers = {};
export const filingFileRoutes = [];
