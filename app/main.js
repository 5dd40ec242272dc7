import { addListener } from '@reduxjs/toolkit';
import { LANGUAGES } from 'config/constants';
import { SCREENS } from 'config/screens';
import { NewerFormatError } from 'helpers/encryption/errors';
import { createI18n } from 'helpers/i18n/create-i18n';
import { screenAppeared, selectIsDisclaimerAccepted, showTabs } from 'redux-modules/app';
import { journalResetRequested } from 'redux-modules/transfer';
import { registerScreens, registerStartupErrorScreen } from 'screens';
import { createRouter } from 'screens/create-router';
import { JournalDamagedError } from 'storage/errors';
import { quarantineJournal } from 'storage/transfer/quarantine-journal';
import { stageBackup } from 'storage/transfer/stage-backup';
import { startCore } from './core';

function getStartupErrorReason(error) {
  if (error instanceof JournalDamagedError) {
    return 'damagedJournal';
  }
  return error instanceof NewerFormatError ? 'newerJournal' : 'other';
}

/**
 * Starts the app on `platform`. Resolves to the result of `startCore`, or `{ startupError }`. That object is updated
 * when a damaged journal is replaced.
 */
export function startApp(platform) {
  const navigationEvents = platform.navigation.events();
  const deviceLanguage = platform.device.getLanguageCodes().find(code => LANGUAGES.includes(code));
  const i18n = createI18n(deviceLanguage ?? 'en');
  const router = createRouter(platform.navigation, i18n);
  let stopCoreListeners = null;
  const app = { stopListeners: () => stopCoreListeners?.() };

  async function launchCore(prepareFiles) {
    try {
      await prepareFiles?.();
      const { stopListeners, ...core } = await startCore({ platform, i18n, router });
      stopCoreListeners = stopListeners;
      registerScreens(core);
      core.store.dispatch(addListener({ actionCreator: journalResetRequested, effect: replaceRunningJournal }));
      return Object.assign(app, core, { startupError: undefined });
    } catch (startupError) {
      return Object.assign(app, { store: undefined, startupError });
    }
  }

  async function showRoot(stagedBackup) {
    const { store, startupError } = app;
    if (startupError) {
      await router.showRootScreen(SCREENS.startupError, {
        reason: getStartupErrorReason(startupError),
        details: startupError.message,
        onOpenBackup: (file, options) => stageBackup(platform, file, options),
        onReset: replaceJournal
      });
    } else if (selectIsDisclaimerAccepted(store.getState())) {
      await store.dispatch(showTabs());
      if (stagedBackup) {
        router.pushScreen(SCREENS.restore, { stagedBackup });
      }
    } else {
      await router.showRootScreen(SCREENS.onboarding, { stagedBackup });
    }
  }

  /** Sets the closed journal aside, starts on a new one, and offers to restore `stagedBackup` into it. */
  async function replaceJournal(stagedBackup) {
    startup = launchCore(() => quarantineJournal(platform));
    await startup;
    await showRoot(stagedBackup);
  }

  async function replaceRunningJournal({ payload: stagedBackup }) {
    app.stopListeners();
    // The tabs query the journal, so they are unmounted before it closes.
    await router.showRootScreen(SCREENS.startupError, { isResetting: true });
    await app.journal.close();
    await replaceJournal(stagedBackup);
  }

  registerStartupErrorScreen({ platform, i18n, router });
  let startup = launchCore();
  navigationEvents.registerComponentDidAppearListener(({ componentName }) =>
    app.store?.dispatch(screenAppeared(componentName))
  );
  // Must be registered synchronously. It fires again whenever Android recreates the activity.
  navigationEvents.registerAppLaunchedListener(() => startup.then(() => showRoot()));
  return startup;
}
