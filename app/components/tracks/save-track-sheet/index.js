import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { TextField } from 'components/common/text-field';
import { DeleteTrackSheet } from 'components/tracks/delete-track-sheet';
import { TrackStats } from 'components/tracks/track-stats';
import { getDefaultTrackName } from 'helpers/tracks/get-default-track-name';

const MAX_NAME_LENGTH = 80;

/** `onGoBack` is set for a secret track that is still needed as the way back. */
export function SaveTrackSheet({ track, isSecret, onGoBack, onSave, onDiscard, onDismiss }) {
  const { t, i18n } = useTranslation();
  const defaultName = getDefaultTrackName(track, i18n);
  const [name, setName] = useState(defaultName);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    return (
      <DeleteTrackSheet
        name={name.trim() || defaultName}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet title={t('recording.saveTitle')} onDismiss={onDismiss}>
      {isSecret && <Text>{t(onGoBack ? 'recording.willBeHiddenAway' : 'recording.willBeHidden')}</Text>}
      {onGoBack && <Button label={t('recording.goBack')} onPress={onGoBack} />}
      <TrackStats track={track} />
      <TextField
        label={t('recording.name')}
        value={name}
        placeholder={defaultName}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={() => onSave(name)}
      />
      <Button variant={onGoBack ? 'secondary' : 'primary'} label={t('common.save')} onPress={() => onSave(name)} />
      <Button variant="text" label={t('recording.discard')} onPress={() => setIsConfirmingDiscard(true)} />
    </Sheet>
  );
}
