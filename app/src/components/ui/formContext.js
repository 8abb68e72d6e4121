import {createContext, useContext} from 'react';

export const FormContext = createContext(null);

/** `{problemOf(name), register(name, inputRef), focusAfter(name), submit, errorMessage}` */
export const useFormContext = () => useContext(FormContext);
