import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { useFormatters } from 'hooks/use-formatters';

export function PromisingMarkSheet({ waypoint: { createdAt }, tray, onAddFind, onDismissMark, onDismiss }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  return (
    <Sheet title={t('promisingMark.title')} tray={tray} onDismiss={onDismiss}>
      <Text variant="caption" color="secondaryText">
        {formatDate(createdAt)}, {formatTime(createdAt)}
      </Text>
      <Text>{t('promisingMark.body')}</Text>
      <Button icon="mushroom" label={t('promisingMark.addFind')} onPress={onAddFind} />
      <Button variant="secondary" label={t('promisingMark.dismiss')} onPress={onDismissMark} />
    </Sheet>
  );
}
