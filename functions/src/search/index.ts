import { getRegisterUrl, registerRoute } from './downloadRegister';
import { searchDocuments } from './searchDocuments';

export const searchHandlers = { getRegisterUrl, searchDocuments };
export const searchFileRoutes = [registerRoute];
