import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Notice } from 'components/common/notice';
import { Screen } from 'components/common/screen';
import { Stack } from 'components/common/stack';
import { CountList } from 'components/transfer/count-list';

/** The last step of a backup, restore, import or export. `isPartial` says that something was left out. */
export function TransferResult({ title, body, counts, isPartial, onClose }) {
  const { t } = useTranslation();
  return (
    <Screen title={title} tray={<Button label={t('transfer.done')} onPress={() => onClose()} />}>
      <Stack isPadded>
        {isPartial ? <Notice tone="warning" text={body} /> : <Notice icon="check-circle-outline" text={body} />}
      </Stack>
      {counts && <CountList counts={counts} />}
    </Screen>
  );
}
