import { Provider } from 'react-redux';
import { StartupError } from 'components/startup-error';
import { SCREENS } from 'config/screens';
import { AboutContainer } from 'containers/about';
import { FindEditorContainer } from 'containers/find-editor';
import { FindsContainer } from 'containers/finds';
import { MapContainer } from 'containers/map';
import { OfflineRegionContainer } from 'containers/region';
import { OnboardingContainer } from 'containers/onboarding';
import { PasscodeChangeContainer } from 'containers/passcode-change';
import { ProtectionContainer } from 'containers/protection';
import { ProtectionSetupContainer } from 'containers/protection-setup';
import { RecoveryCodeContainer } from 'containers/recovery-code';
import { ScannerContainer } from 'containers/scanner';
import { SettingsContainer } from 'containers/settings';
import { SmsContainer } from 'containers/sms';
import { SpeciesPageContainer } from 'containers/species-page';
import { SpeciesPickerContainer } from 'containers/species-picker';
import { PocketModeContainer } from 'containers/pocket-mode';
import { DamagedJournalContainer } from 'containers/startup-error';
import { TracksContainer } from 'containers/tracks';
import { BackupContainer } from 'containers/transfer/backup';
import { ExportContainer } from 'containers/transfer/export';
import { ImportContainer } from 'containers/transfer/import';
import { RestoreContainer } from 'containers/transfer/restore';
import { UnlockContainer } from 'containers/unlock';
import { ScreenHost } from 'screens/screen-host';
import { ScreenProviders } from 'screens/screen-providers';

const CONTAINERS = {
  [SCREENS.about]: AboutContainer,
  [SCREENS.backup]: BackupContainer,
  [SCREENS.damagedJournal]: DamagedJournalContainer,
  [SCREENS.export]: ExportContainer,
  [SCREENS.findEditor]: FindEditorContainer,
  [SCREENS.finds]: FindsContainer,
  [SCREENS.import]: ImportContainer,
  [SCREENS.map]: MapContainer,
  [SCREENS.offlineRegion]: OfflineRegionContainer,
  [SCREENS.onboarding]: OnboardingContainer,
  [SCREENS.passcodeChange]: PasscodeChangeContainer,
  [SCREENS.pocketMode]: PocketModeContainer,
  [SCREENS.protectionSetup]: ProtectionSetupContainer,
  [SCREENS.protection]: ProtectionContainer,
  [SCREENS.recoveryCode]: RecoveryCodeContainer,
  [SCREENS.restore]: RestoreContainer,
  [SCREENS.scanner]: ScannerContainer,
  [SCREENS.settings]: SettingsContainer,
  [SCREENS.sms]: SmsContainer,
  [SCREENS.speciesPage]: SpeciesPageContainer,
  [SCREENS.speciesPicker]: SpeciesPickerContainer,
  [SCREENS.tracks]: TracksContainer,
  [SCREENS.unlock]: UnlockContainer
};

export function registerScreens({ store, platform, i18n, router }) {
  for (const [screenName, Container] of Object.entries(CONTAINERS)) {
    platform.navigation.registerComponent(
      screenName,
      () => props => (
        <Provider store={store}>
          <ScreenProviders platform={platform} i18n={i18n} router={router}>
            <ScreenHost {...props} Container={Container} screenName={screenName} />
          </ScreenProviders>
        </Provider>
      ),
      () => Container
    );
  }
}

/** Registers the one screen that works without a database and a store. */
export function registerStartupErrorScreen(providerProps) {
  providerProps.platform.navigation.registerComponent(
    SCREENS.startupError,
    () => props => (
      <ScreenProviders {...providerProps}>
        <StartupError {...props} />
      </ScreenProviders>
    ),
    () => StartupError
  );
}
