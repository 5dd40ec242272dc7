import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Notice } from 'components/common/notice';
import { Screen } from 'components/common/screen';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import { Viewfinder } from 'components/scanner/viewfinder';
import styles from './styles';

/** `cameraStatus` is 'starting', 'ready', 'denied' or 'failed'. The gallery and `children` show in all of them. */
export function CaptureView({
  cameraStatus,
  photoError,
  isBusy,
  renderPreview,
  onCapture,
  onOpenGallery,
  onOpenSettings,
  onRetryCamera,
  onBack,
  children
}) {
  const { t } = useTranslation();
  const hasCamera = cameraStatus === 'starting' || cameraStatus === 'ready';
  const tray = (
    <Stack isRow>
      {hasCamera && (
        <Button
          icon="camera"
          label={t('scanner.takePhoto')}
          disabled={cameraStatus !== 'ready'}
          isBusy={isBusy}
          style={styles.button}
          onPress={onCapture}
        />
      )}
      <Button
        icon="image-outline"
        variant={hasCamera ? 'secondary' : 'primary'}
        label={t('editor.gallery')}
        isBusy={isBusy && !hasCamera}
        style={styles.button}
        onPress={onOpenGallery}
      />
    </Stack>
  );

  return (
    <Screen title={t('scanner.title')} tray={tray} onBack={onBack}>
      {photoError && (
        <Stack isPadded>
          <Notice tone="warning" text={t(`scanner.photoErrors.${photoError}`)} />
        </Stack>
      )}
      {children}
      {hasCamera && (
        <>
          <Viewfinder renderPreview={renderPreview} />
          <Text variant="caption" isCentered style={styles.hint}>
            {t('scanner.hint')}
          </Text>
        </>
      )}
      {cameraStatus === 'denied' && (
        <EmptyState
          icon="camera-off-outline"
          title={t('scanner.cameraDenied')}
          body={t('scanner.useGallery')}
          actionLabel={t('common.openSettings')}
          onAction={onOpenSettings}
        />
      )}
      {cameraStatus === 'failed' && (
        <EmptyState
          icon="camera-off-outline"
          title={t('scanner.cameraFailed')}
          body={t('scanner.useGallery')}
          actionLabel={t('common.retry')}
          onAction={onRetryCamera}
        />
      )}
    </Screen>
  );
}
