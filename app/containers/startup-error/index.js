import { StartupError } from 'components/startup-error';

/** Reports damage that was detected after the journal had opened. */
export function DamagedJournalContainer({ details, onClose }) {
  return <StartupError reason="damagedJournal" details={details} onBack={onClose} />;
}
