import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';

/** Asks before saving typed coordinates that lie in Belarus only when they are swapped. */
export function SwapSheet({ onSwap, onKeep, onCancel }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('editor.swapTitle')} onDismiss={onCancel}>
      <Text>{t('coordinates.swapped')}</Text>
      <Button label={t('coordinates.swap')} onPress={onSwap} />
      <Button variant="text" label={t('editor.keepCoordinates')} onPress={onKeep} />
    </Sheet>
  );
}
