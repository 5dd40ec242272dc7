import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { PocketMode } from 'components/pocket-mode';
import { selectActiveTrack, selectIsRecording, selectIsSaveSheetOpen } from 'redux-modules/recording';
import { useWarnings } from './use-warnings';

export function PocketModeContainer({ onClose }) {
  const track = useSelector(selectActiveTrack);
  const warnings = useWarnings();
  // The "Stop track" shortcut opens the save sheet on the map beneath.
  const isStopping = useSelector(state => selectIsSaveSheetOpen(state) || !selectIsRecording(state));

  useEffect(() => {
    if (isStopping) {
      onClose();
    }
  }, [isStopping, onClose]);

  return track && <PocketMode track={track} warnings={warnings} onExit={onClose} />;
}
