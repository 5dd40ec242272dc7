import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { Notice } from 'components/common/notice';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { formatCoordinates } from 'helpers/geo/format-coordinates';

/** `player` is null for a waypoint that was saved without its audio. */
export function VoiceWaypointSheet({ waypoint, player, tray, onDelete, onDismiss }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return isConfirming ? (
    <ConfirmationSheet
      title={t('voiceNotes.deleteTitle')}
      body={t('voiceNotes.deleteWaypointBody')}
      onConfirm={onDelete}
      onCancel={() => setIsConfirming(false)}
    />
  ) : (
    <Sheet title={t('voiceNotes.title')} tray={tray} onDismiss={onDismiss}>
      {player ?? <Notice tone="warning" text={t('voiceNotes.audioMissing')} />}
      <Text color="secondaryText">{formatCoordinates(waypoint)}</Text>
      <Button variant="danger" label={t('voiceNotes.delete')} onPress={() => setIsConfirming(true)} />
    </Sheet>
  );
}
