import { useTranslation } from 'react-i18next';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';

export function StartupError({ isNewerSchema, details }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="book-alert-outline"
        title={t('errors.startupTitle')}
        body={isNewerSchema ? t('errors.newerJournal') : t('errors.startupBody')}
      />
      <Stack isPadded>
        <Text variant="caption" color="secondaryText" isCentered selectable>
          {details}
        </Text>
      </Stack>
    </Screen>
  );
}
