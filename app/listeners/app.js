import { keepSubscription } from 'listeners/keep-subscription';
import { selectIsForeground } from 'redux-modules/app';
import { appBackgrounded, appForegrounded, appStarted } from 'redux-modules/events';
import { settingsChanged } from 'redux-modules/settings';

export function registerAppListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect(action, listenerApi) {
      const { dispatch, getState, extra } = listenerApi;
      const unsubscribe = extra.platform.appState.watchForeground(isForeground => {
        if (isForeground !== selectIsForeground(getState())) {
          dispatch(isForeground ? appForegrounded() : appBackgrounded());
        }
      });
      return keepSubscription(listenerApi, unsubscribe);
    }
  });

  startListening({
    actionCreator: settingsChanged,
    effect: ({ payload: { language } }, { extra }) => language && extra.i18n.changeLanguage(language)
  });
}
