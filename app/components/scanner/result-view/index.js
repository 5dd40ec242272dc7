import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { LoadingState } from 'components/common/loading-state';
import { Screen } from 'components/common/screen';
import { CandidateRow } from 'components/scanner/candidate-row';
import { DeadlyWarning } from 'components/scanner/deadly-warning';
import { PhotoSummary } from 'components/scanner/photo-summary';
import { ReferenceNotice } from 'components/scanner/reference-notice';
import { Verdict } from 'helpers/scanner/constants';
import styles from './styles';

/**
 * `result` is a `ScanResult`, absent while the classifier runs and when it `hasFailed`. The deadly warning comes first
 * and the reference notice is in the tray, so that neither needs scrolling.
 */
export function ResultView({
  photoUri,
  result,
  hasFailed,
  selectedCandidate,
  speciesById,
  onSelect,
  onOpenSpecies,
  onConfirm,
  onChooseManually,
  onRetry,
  onRetake,
  onBack
}) {
  const { t } = useTranslation();
  const status = result?.verdict ?? (hasFailed ? 'failed' : 'pending');
  const primaryAction = {
    failed: { label: t('common.retry'), onPress: onRetry },
    [Verdict.NO_MUSHROOM]: { label: t('scanner.retake'), onPress: onRetake }
  }[status] ?? { label: t('scanner.confirm'), onPress: onConfirm };
  const retakeButton = status !== 'pending' && status !== Verdict.NO_MUSHROOM && (
    <Button variant="text" label={t('scanner.retake')} style={styles.button} onPress={onRetake} />
  );
  const tray = (
    <>
      <ReferenceNotice />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('scanner.chooseManually')}
          style={[styles.button, styles.secondaryButton]}
          onPress={onChooseManually}
        />
        <Button {...primaryAction} disabled={status === 'pending'} style={[styles.button, styles.primaryButton]} />
      </View>
    </>
  );

  return (
    <Screen title={t('scanner.title')} actions={retakeButton} tray={tray} onBack={onBack}>
      {result?.deadlySpeciesIds.length > 0 && (
        <DeadlyWarning deadlySpecies={result.deadlySpeciesIds.map(id => speciesById[id])} />
      )}
      <PhotoSummary photoUri={photoUri} status={status} />
      {status === 'pending' && <LoadingState />}
      {result?.candidates.length > 0 && (
        <View role="radiogroup" aria-label={t('scanner.candidates')}>
          {result.candidates.map(candidate => (
            <CandidateRow
              key={candidate.speciesId}
              species={speciesById[candidate.speciesId]}
              confidence={candidate.confidence}
              deadlyLookAlikes={candidate.deadlyLookAlikeIds.map(id => speciesById[id])}
              isSelected={candidate === selectedCandidate}
              onSelect={() => onSelect(candidate)}
              onOpenSpecies={() => onOpenSpecies(candidate.speciesId)}
            />
          ))}
        </View>
      )}
    </Screen>
  );
}
