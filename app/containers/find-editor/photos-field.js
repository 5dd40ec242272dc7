import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { PhotosField } from 'components/find-editor/photos-field';
import { FindPhotoContainer } from 'containers/find-photo';
import { listAttachments } from 'helpers/find-editor/draft';
import { usePlatform } from 'hooks/use-platform';
import { pickPhotos, removeAttachment } from 'redux-modules/find-editor/attachments';

export function PhotosFieldContainer({ draft }) {
  const dispatch = useDispatch();
  const { permissions } = usePlatform();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  return (
    <PhotosField
      photos={listAttachments(draft, 'photo')}
      isCameraDenied={isCameraDenied}
      renderPhoto={(photo, imageProps) => (
        <FindPhotoContainer findId={draft.id} photoId={photo.id} filePath={photo.filePath} {...imageProps} />
      )}
      onPick={async source => setIsCameraDenied(Boolean((await dispatch(pickPhotos(source)))?.isCameraDenied))}
      onRemove={photoId => dispatch(removeAttachment(photoId))}
      onOpenSettings={permissions.openSettings}
    />
  );
}
