import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from 'components/common/screen';
import { ResultView } from 'components/scanner/result-view';
import { DraftCoverContainer } from 'containers/draft-cover';
import { selectEditor } from 'redux-modules/find-editor';
import { selectSpeciesById } from 'redux-modules/species';
import { CaptureContainer } from './capture';
import { useCameraPermission } from './use-camera-permission';
import { useScan } from './use-scan';

/** Closes with `{ speciesId, scannerConfidence, photo }` or `{ isManual: true, photo }`. */
export function ScannerContainer({ onClose }) {
  const { t } = useTranslation();
  const isCovered = useSelector(state => selectEditor(state).isCovered);
  const speciesById = useSelector(selectSpeciesById);
  const permissionStatus = useCameraPermission();
  const { scan, photoError, isBusy, startScan, retryScan, selectCandidate, discardScan } = useScan();

  // The scan outlives the cover, and continues under it: Android's gallery delivers its photo after the lock.
  if (isCovered) {
    return (
      <Screen title={t('scanner.title')} onBack={onClose}>
        <DraftCoverContainer />
      </Screen>
    );
  }

  if (!scan) {
    return (
      <CaptureContainer
        permissionStatus={permissionStatus}
        photoError={photoError}
        isBusy={isBusy}
        onScan={startScan}
        onBack={onClose}
      />
    );
  }

  const { photo, photoUri, result, selectedCandidate, hasFailed } = scan;
  return (
    <ResultView
      photoUri={photoUri}
      result={result}
      hasFailed={hasFailed}
      selectedCandidate={selectedCandidate}
      speciesById={speciesById}
      onSelect={selectCandidate}
      onConfirm={() =>
        onClose({ speciesId: selectedCandidate.speciesId, scannerConfidence: selectedCandidate.confidence, photo })
      }
      onChooseManually={() => onClose({ isManual: true, photo })}
      onRetry={retryScan}
      onRetake={discardScan}
      onBack={onClose}
    />
  );
}
