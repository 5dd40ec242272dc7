import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from 'components/common/button';
import { Notice } from 'components/common/notice';
import { Screen } from 'components/common/screen';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import styles from './styles';

/** Shows the progress of the running task in `status`, or else `children` below the error of the last task. */
export function TransferScreen({ title, status, tray, onBack, children }) {
  const { t } = useTranslation();
  const { label, percent, onCancel, errorText } = status;
  if (label) {
    return (
      <Screen
        key="progress"
        title={title}
        tray={onCancel && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
      >
        <View style={styles.progress}>
          <Text variant="title" isCentered>
            {percent ? `${label} ${percent}%` : label}
          </Text>
          <View style={styles.bar}>
            <ProgressBar aria-label={label} indeterminate={!percent} progress={percent / 100} style={styles.bar} />
          </View>
          <Text color="secondaryText" isCentered>
            {t('transfer.keepOpen')}
          </Text>
        </View>
      </Screen>
    );
  }
  return (
    <Screen title={title} tray={tray} onBack={onBack}>
      {errorText && (
        <Stack isPadded>
          <Notice tone="danger" text={errorText} />
        </Stack>
      )}
      {children}
    </Screen>
  );
}
