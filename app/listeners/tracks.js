import { journalChanged } from 'redux-modules/events';
import { refreshTracks } from 'redux-modules/tracks';

export function registerTrackListeners(startListening) {
  startListening({ actionCreator: journalChanged, effect: (action, { dispatch }) => dispatch(refreshTracks()) });
}
