import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import styles from './styles';

/** The find's photos as buttons. `renderPhoto(photo, imageProps)` draws one photo. */
export function AttachedPhotos({ photos, renderPhoto, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Text variant="caption" style={styles.title}>
        {t('scanner.attachedPhotos')}
      </Text>
      <View style={styles.thumbnails}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('editor.photoNumber', { value: index + 1 })}
            style={styles.thumbnail}
            onPress={() => onPress(photo)}
          >
            {renderPhoto(photo, {
              style: styles.thumbnail,
              fallback: <Icon name="image-broken-variant" color="outline" />
            })}
          </Touchable>
        ))}
      </View>
    </View>
  );
}
