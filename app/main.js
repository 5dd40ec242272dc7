import { LANGUAGES } from 'config/constants';
import { SCREENS } from 'config/screens';
import { NewerFormatError } from 'helpers/encryption/errors';
import { createI18n } from 'helpers/i18n/create-i18n';
import { screenAppeared, selectIsDisclaimerAccepted, showTabs } from 'redux-modules/app';
import { registerScreens, registerStartupErrorScreen } from 'screens';
import { createRouter } from 'screens/create-router';
import { JournalDamagedError } from 'storage/errors';
import { startCore } from './core';

function getStartupErrorReason(error) {
  if (error instanceof JournalDamagedError) {
    return 'damagedJournal';
  }
  return error instanceof NewerFormatError ? 'newerJournal' : 'other';
}

/** Starts the app on `platform`. Resolves to the result of `startCore`, or `{ startupError }`. */
export function startApp(platform) {
  const navigationEvents = platform.navigation.events();
  const deviceLanguage = platform.device.getLanguageCodes().find(code => LANGUAGES.includes(code));
  const i18n = createI18n(deviceLanguage ?? 'en');
  const router = createRouter(platform.navigation, i18n);

  const startup = startCore({ platform, i18n, router }).then(
    core => {
      registerScreens(core);
      navigationEvents.registerComponentDidAppearListener(({ componentName }) =>
        core.store.dispatch(screenAppeared(componentName))
      );
      return core;
    },
    startupError => {
      registerStartupErrorScreen({ platform, i18n, router });
      return { startupError };
    }
  );

  // Must be registered synchronously. It fires again whenever Android recreates the activity.
  navigationEvents.registerAppLaunchedListener(async () => {
    const { store, startupError } = await startup;
    if (startupError) {
      await router.showRootScreen(SCREENS.startupError, {
        reason: getStartupErrorReason(startupError),
        details: startupError.message
      });
    } else if (selectIsDisclaimerAccepted(store.getState())) {
      await store.dispatch(showTabs());
    } else {
      await router.showRootScreen(SCREENS.onboarding);
    }
  });

  return startup;
}
