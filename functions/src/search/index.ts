import { getRegisterUrl, registerRoute } from './downloadRegister';
import { listSignedCopies } from './listSignedCopies';
import { searchDocuments } from './searchDocuments';

export const searchHandlers = { getRegisterUrl, listSignedCopies, searchDocuments };
export const searchFileRoutes = [registerRoute];
