import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Icon } from 'components/common/icon';
import { Notice } from 'components/common/notice';
import { Section } from 'components/common/section';
import { Sheet } from 'components/common/sheet';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { MAX_PHOTO_COUNT } from 'helpers/find-editor/draft';
import styles from './styles';

/** `renderPhoto(photo, imageProps)` draws one photo. A tap on a thumbnail shows it large, with Delete. */
export function PhotosField({ photos, isCameraDenied, renderPhoto, onPick, onRemove, onOpenSettings }) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const openIndex = photos.findIndex(photo => photo.id === openPhotoId);

  return (
    <Section isPadded title={t('editor.photos', { value: photos.length, max: MAX_PHOTO_COUNT })}>
      {photos.length > 0 && (
        <Stack isRow>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('editor.photoNumber', { value: index + 1 })}
              style={styles.thumbnail}
              onPress={() => setOpenPhotoId(photo.id)}
            >
              {renderPhoto(photo, {
                style: styles.thumbnail,
                fallback: <Icon name="image-broken-variant" color="outline" />
              })}
            </Touchable>
          ))}
        </Stack>
      )}
      {photos.length < MAX_PHOTO_COUNT && (
        <Stack isRow>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('editor.camera')}
            style={styles.sourceButton}
            onPress={() => onPick('camera')}
          />
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('editor.gallery')}
            style={styles.sourceButton}
            onPress={() => onPick('gallery')}
          />
        </Stack>
      )}
      {isCameraDenied && (
        <Notice
          tone="warning"
          text={t('editor.cameraDenied')}
          actionLabel={t('common.openSettings')}
          onAction={onOpenSettings}
        />
      )}
      {openIndex >= 0 && (
        <Sheet title={t('editor.photoNumber', { value: openIndex + 1 })} onDismiss={() => setOpenPhotoId(null)}>
          {renderPhoto(photos[openIndex], {
            style: styles.preview,
            resizeMode: 'contain',
            fallback: <Text color="danger">{t('editor.photoDamaged')}</Text>
          })}
          <Button variant="danger" label={t('editor.deletePhoto')} onPress={() => onRemove(openPhotoId)} />
        </Sheet>
      )}
    </Section>
  );
}
