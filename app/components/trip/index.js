import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { TextField } from 'components/common/text-field';
import { FindTotals } from 'components/finds/find-totals';
import { SpeciesTotals } from 'components/finds/species-totals';
import { ZoneBadge } from 'components/zones/zone-badge';
import { parseWeight } from 'helpers/find-editor/parse-weight';
import { getFindName } from 'helpers/finds/get-find-name';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

const MAX_NAME_LENGTH = 80;

function TripZone({ status }) {
  const { t } = useTranslation();
  return (
    <View testID="trip-zone" style={styles.zone}>
      <ZoneBadge status={status} />
      <View style={styles.zoneTexts}>
        <Text variant="caption" color="secondaryText">
          {t('trip.highestLevel')}
        </Text>
        <Text variant="strong">{t(`zones.statuses.${status}`)}</Text>
        {isWarningLevel(status) && <Text variant="caption">{t(`zones.findWarnings.${status}`)}</Text>}
      </View>
    </View>
  );
}

/** A species of the trip, with a field for the weight of its unweighed finds. */
function BasketRow({ totals, speciesById, text, error, onChangeText }) {
  const { t, i18n } = useTranslation();
  const { findCount, unweighedCount } = totals;
  const field = unweighedCount > 0 && (
    <TextField
      label={t('trip.weight')}
      aria-label={t('trip.speciesWeight', { name: getFindName(totals, speciesById, i18n.language) })}
      value={text}
      inputMode="decimal"
      maxLength={20}
      style={styles.weight}
      onChangeText={onChangeText}
    />
  );
  return (
    <View style={styles.basketRow}>
      <SpeciesTotals totals={totals} speciesById={speciesById} accessory={field} />
      {field && unweighedCount < findCount && (
        <Text variant="caption" color="secondaryText">
          {t('trip.partlyWeighed', { count: unweighedCount })}
        </Text>
      )}
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {t(`editor.errors.weight.${error}`)}
        </Text>
      )}
    </View>
  );
}

/**
 * The result of `loadTrip`. `onSave` receives the changes of `saveTrip`. Closing the sheet saves what was typed, unless
 * that has just been refused.
 */
export function TripSheet({ trip, speciesById, isSaving, onSave, onExport, onReturn, onClose }) {
  const { track, zoneStatus, totals, speciesTotals } = trip;
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDistance, formatDuration } = useFormatters();
  const [nameText, setNameText] = useState(track.name);
  const [weightTexts, setWeightTexts] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const weights = Object.entries(weightTexts).map(([species, text]) => ({ species, ...parseWeight(text) }));
  const typedWeights = weights.filter(({ value }) => value !== null);
  const name = nameText.trim() === track.name ? '' : nameText.trim();
  const isModified = name !== '' || typedWeights.length > 0;
  const isValid = weights.every(({ error }) => !error);

  function saveChanges() {
    setIsSubmitted(true);
    if (isValid) {
      onSave({ name, gramsBySpecies: Object.fromEntries(typedWeights.map(({ species, value }) => [species, value])) });
    }
  }

  function changeWeight(species, text) {
    setIsSubmitted(false);
    setWeightTexts({ ...weightTexts, [species]: text });
  }

  return (
    <Sheet
      title={track.name}
      previewRatio={0.25}
      tray={onReturn && !isModified && <Button icon="home-map-marker" label={t('guidance.start')} onPress={onReturn} />}
      onDismiss={isModified && !isSubmitted ? saveChanges : onClose}
    >
      <Text variant="caption" color="secondaryText">
        {`${formatDate(track.startedAt)}, ${formatTime(track.startedAt)}`} · {formatDistance(track.distanceM)} ·{' '}
        {formatDuration(track.durationMs / 1000)}
      </Text>
      <TripZone status={zoneStatus} />
      {totals.findCount > 0 ? <FindTotals totals={totals} variant="strong" /> : <Text>{t('trip.noFinds')}</Text>}
      {speciesTotals.map(row => (
        <BasketRow
          key={row.species}
          totals={row}
          speciesById={speciesById}
          text={weightTexts[row.species] ?? ''}
          error={isSubmitted && weights.find(({ species }) => species === row.species)?.error}
          onChangeText={text => changeWeight(row.species, text)}
        />
      ))}
      {speciesTotals.some(row => row.unweighedCount > 1) && (
        <Text variant="caption" color="secondaryText">
          {t('trip.weighHint')}
        </Text>
      )}
      <TextField
        label={t('trip.name')}
        value={nameText}
        placeholder={track.name}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={setNameText}
        onSubmitEditing={saveChanges}
      />
      {isSubmitted && !isValid && (
        <Text variant="caption" color="danger">
          {t('trip.checkWeights')}
        </Text>
      )}
      <Button
        label={t(isModified ? 'common.save' : 'finds.showOnMap')}
        variant={onReturn && !isModified ? 'secondary' : 'primary'}
        isBusy={isSaving}
        onPress={isModified ? saveChanges : onClose}
      />
      {!isModified && <Button variant="text" label={t('transfer.export.trackAction')} onPress={onExport} />}
    </Sheet>
  );
}
