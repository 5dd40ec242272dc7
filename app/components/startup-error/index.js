import { useTranslation } from 'react-i18next';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';

/** `reason` is 'damagedJournal', 'newerJournal' or 'other'. */
export function StartupError({ reason, details, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} onBack={onBack}>
      <EmptyState
        icon="book-alert-outline"
        title={reason === 'damagedJournal' ? t('errors.damagedJournalTitle') : t('errors.startupTitle')}
        body={t(`errors.startupBodies.${reason}`)}
      />
      <Stack isPadded>
        <Text variant="caption" color="secondaryText" isCentered selectable>
          {details}
        </Text>
      </Stack>
    </Screen>
  );
}
