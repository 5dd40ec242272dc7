import { useDispatch } from 'react-redux';
import { StartupError } from 'components/startup-error';
import { journalResetRequested } from 'redux-modules/transfer';
import { openBackup } from 'redux-modules/transfer/restore';

/** Reports damage that was detected after the journal had opened. */
export function DamagedJournalContainer({ details, onClose }) {
  const dispatch = useDispatch();
  return (
    <StartupError
      reason="damagedJournal"
      details={details}
      onOpenBackup={(file, options) => dispatch(openBackup(file, options))}
      onReset={backup => dispatch(journalResetRequested(backup))}
      onBack={onClose}
    />
  );
}
