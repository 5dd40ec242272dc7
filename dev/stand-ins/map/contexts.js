import { createContext } from 'react';

/** `{ map, pressHandlers }`, where `pressHandlers` maps a source identifier to its `onPress`. */
export const MapContext = createContext(null);

/** The identifier of the enclosing source. */
export const SourceContext = createContext(null);
