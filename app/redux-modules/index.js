import { combineSlices } from '@reduxjs/toolkit';
import { appSlice } from 'redux-modules/app';
import { findEditorSlice } from 'redux-modules/find-editor';
import { findListSlice } from 'redux-modules/find-list';
import { findMarkersSlice } from 'redux-modules/find-markers';
import { headingSlice } from 'redux-modules/heading';
import { journalSlice } from 'redux-modules/journal';
import { locationSlice } from 'redux-modules/location';
import { mapSlice } from 'redux-modules/map';
import { messagesSlice } from 'redux-modules/messages';
import { recordingSlice } from 'redux-modules/recording';
import { regionSlice } from 'redux-modules/region';
import { guidanceSlice } from 'redux-modules/guidance';
import { secretsSlice } from 'redux-modules/secrets';
import { settingsSlice } from 'redux-modules/settings';
import { speciesSlice } from 'redux-modules/species';
import { tracksSlice } from 'redux-modules/tracks';
import { transferSlice } from 'redux-modules/transfer';
import { voiceNotesSlice } from 'redux-modules/voice-notes';
import { walkWarningsSlice } from 'redux-modules/walk-warnings';
import { waypointsSlice } from 'redux-modules/waypoints';
import { zonesSlice } from 'redux-modules/zones';

export const rootReducer = combineSlices(
  appSlice,
  findEditorSlice,
  findListSlice,
  findMarkersSlice,
  guidanceSlice,
  headingSlice,
  journalSlice,
  locationSlice,
  mapSlice,
  messagesSlice,
  recordingSlice,
  regionSlice,
  secretsSlice,
  settingsSlice,
  speciesSlice,
  tracksSlice,
  transferSlice,
  voiceNotesSlice,
  walkWarningsSlice,
  waypointsSlice,
  zonesSlice
);
