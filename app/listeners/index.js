import { registerAppListeners } from 'listeners/app';
import { registerCoordinatesListeners } from 'listeners/coordinates';
import { registerFindEditorListeners } from 'listeners/find-editor';
import { registerFindListeners } from 'listeners/finds';
import { registerJournalListeners } from 'listeners/journal';
import { registerKeepAwakeListener } from 'listeners/keep-awake';
import { registerLocationListeners } from 'listeners/location';
import { registerRecordingListeners } from 'listeners/recording';
import { registerRegionListeners } from 'listeners/region';
import { registerGuidanceListeners } from 'listeners/guidance';
import { registerSecretListeners } from 'listeners/secrets';
import { registerShortcutListeners } from 'listeners/shortcuts';
import { registerSpeciesListeners } from 'listeners/species';
import { registerTrackListeners } from 'listeners/tracks';
import { registerTransferListeners } from 'listeners/transfer';
import { registerVoiceNoteListeners } from 'listeners/voice-notes';
import { registerWaypointListeners } from 'listeners/waypoints';
import { registerWidgetListeners } from 'listeners/widgets';
import { registerZoneListeners } from 'listeners/zones';

/** Listeners of one action start in this order. */
export function registerListeners(startListening) {
  registerAppListeners(startListening);
  registerJournalListeners(startListening);
  registerSecretListeners(startListening);
  registerSpeciesListeners(startListening);
  registerRegionListeners(startListening);
  registerLocationListeners(startListening);
  registerRecordingListeners(startListening);
  registerKeepAwakeListener(startListening);
  registerTrackListeners(startListening);
  registerWaypointListeners(startListening);
  registerGuidanceListeners(startListening);
  registerZoneListeners(startListening);
  registerFindListeners(startListening);
  registerFindEditorListeners(startListening);
  registerVoiceNoteListeners(startListening);
  registerWidgetListeners(startListening);
  registerShortcutListeners(startListening);
  registerCoordinatesListeners(startListening);
  registerTransferListeners(startListening);
}
