import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from 'components/common/screen';
import { ResultView } from 'components/scanner/result-view';
import { SCREENS } from 'config/screens';
import { LockedDraftContainer } from 'containers/locked-draft';
import { useRouter } from 'hooks/use-router';
import { selectEditor } from 'redux-modules/find-editor';
import { selectSpeciesById } from 'redux-modules/species';
import { CaptureContainer } from './capture';
import { useCameraPermission } from './use-camera-permission';
import { useScan } from './use-scan';

/** Adds its photo to the open draft, and closes with `{ speciesId, scannerConfidence }` or `{ isManual: true }`. */
export function ScannerContainer({ onClose }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { findId, isDraftLocked } = useSelector(selectEditor);
  const speciesById = useSelector(selectSpeciesById);
  const permissionStatus = useCameraPermission();
  const { scan, photoError, isBusy, startScan, scanAttachedPhoto, retryScan, selectCandidate, discardScan } =
    useScan(findId);

  // `useScan` stays mounted while the draft is locked, because Android's gallery delivers its photo after the lock.
  if (isDraftLocked) {
    return (
      <Screen title={t('scanner.title')} onBack={onClose}>
        <LockedDraftContainer />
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
        onScanAttachedPhoto={scanAttachedPhoto}
        onBack={onClose}
      />
    );
  }

  const { photoUri, result, selectedCandidate, hasFailed } = scan;
  return (
    <ResultView
      photoUri={photoUri}
      result={result}
      hasFailed={hasFailed}
      selectedCandidate={selectedCandidate}
      speciesById={speciesById}
      onSelect={selectCandidate}
      onOpenSpecies={speciesId => router.pushScreen(SCREENS.speciesPage, { speciesId })}
      onConfirm={() =>
        onClose({ speciesId: selectedCandidate.speciesId, scannerConfidence: selectedCandidate.confidence })
      }
      onChooseManually={() => onClose({ isManual: true })}
      onRetry={retryScan}
      onRetake={discardScan}
      onBack={onClose}
    />
  );
}
