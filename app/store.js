import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { registerListeners } from 'listeners';
import { rootReducer } from 'redux-modules';
import { reportError } from 'redux-modules/messages';

/** Creates the store. Thunks and listeners receive `dependencies` as `extra`. */
export function createAppStore(dependencies) {
  const listenerMiddleware = createListenerMiddleware({
    extra: dependencies,
    onError: error => store.dispatch(reportError(error))
  });
  const store = configureStore({
    reducer: rootReducer,
    // The developer tools and both development checks would log or retain secret finds.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false
      }).concat(listenerMiddleware.middleware)
  });
  registerListeners(listenerMiddleware.startListening);
  return { store, stopListeners: listenerMiddleware.clearListeners };
}
