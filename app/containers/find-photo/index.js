import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { loadPhotoUri } from 'redux-modules/find-records';

/** Shows an ordinary, encrypted or unsaved (`photoId`) photo, and `fallback` when it has none or cannot be read. */
export function FindPhotoContainer({ findId, photoId, filePath, fallback = null, ...imageProps }) {
  const dispatch = useDispatch();
  const [loaded, setLoaded] = useState({});
  const photoKey = photoId ?? filePath;

  useEffect(() => {
    let isCurrent = true;
    if (photoKey) {
      dispatch(loadPhotoUri(findId, { id: photoId, filePath }))
        .catch(() => null)
        .then(uri => isCurrent && setLoaded({ photoKey, uri }));
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, findId, photoId, filePath, photoKey]);

  if (photoKey && loaded.photoKey !== photoKey) {
    return <View style={imageProps.style} />;
  }
  return photoKey && loaded.uri ? (
    <Image
      testID="find-photo"
      source={{ uri: loaded.uri }}
      resizeMethod="resize"
      onError={() => setLoaded({ photoKey })}
      {...imageProps}
    />
  ) : (
    fallback
  );
}
