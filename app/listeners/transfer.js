import { SCREENS } from 'config/screens';
import { keepSubscription } from 'listeners/keep-subscription';
import { selectAreTabsShown } from 'redux-modules/app';
import { appStarted } from 'redux-modules/events';
import { fileReceived, selectIncomingFile, selectIsTransferRunning } from 'redux-modules/transfer';
import { purgeStaging } from 'storage/transfer/staging';

const selectDueFile = state =>
  selectAreTabsShown(state) && !selectIsTransferRunning(state) ? selectIncomingFile(state) : null;

export function registerTransferListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    effect(action, listenerApi) {
      const { files, incoming } = listenerApi.extra.platform;
      purgeStaging(files);
      const unsubscribe = incoming.watchFiles(file => listenerApi.dispatch(fileReceived(file)));
      return keepSubscription(listenerApi, unsubscribe);
    }
  });

  startListening({
    predicate: (action, state, previousState) => ![null, selectDueFile(previousState)].includes(selectDueFile(state)),
    effect: (action, { extra }) => extra.router.pushScreen(SCREENS.import)
  });
}
