export const SCREENS = {
  startupError: 'Baravik.StartupError',
  onboarding: 'Baravik.Onboarding',
  map: 'Baravik.Map',
  finds: 'Baravik.Finds',
  tracks: 'Baravik.Tracks',
  settings: 'Baravik.Settings',
  about: 'Baravik.About',
  credentialChange: 'Baravik.CredentialChange',
  findEditor: 'Baravik.FindEditor',
  offlineRegion: 'Baravik.OfflineRegion',
  protection: 'Baravik.Protection',
  protectionSetup: 'Baravik.ProtectionSetup',
  scanner: 'Baravik.Scanner',
  sms: 'Baravik.Sms',
  speciesPicker: 'Baravik.SpeciesPicker',
  pocketMode: 'Baravik.PocketMode',
  unlock: 'Baravik.Unlock'
};
