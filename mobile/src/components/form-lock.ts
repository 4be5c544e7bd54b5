import { createContext } from 'react';

/** True inside a form that is being saved. Its controls then take no input, so that it shows what is saved. */
export const FormLockContext = createContext(false);
