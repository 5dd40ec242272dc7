import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { AttachedPhotos } from 'components/scanner/attached-photos';
import { CaptureView } from 'components/scanner/capture-view';
import { FindPhotoContainer } from 'containers/find-photo';
import { listAttachments } from 'helpers/find-editor/draft';
import { usePlatform } from 'hooks/use-platform';
import { selectIsForeground } from 'redux-modules/app';
import { selectDraft } from 'redux-modules/find-editor';

/** `onScan` receives a function that resolves to the photo. The camera is released while the app is backgrounded. */
export function CaptureContainer({ permissionStatus, onScan, onScanAttachedPhoto, ...props }) {
  const { CameraPreview, imagePicker, permissions } = usePlatform();
  const draft = useSelector(selectDraft);
  const attachedPhotos = draft ? listAttachments(draft, 'photo') : [];
  const canRunCamera = useSelector(selectIsForeground) && permissionStatus === 'granted';
  const cameraRef = useRef(null);
  const [previewStatus, setPreviewStatus] = useState('starting');
  if (!canRunCamera && previewStatus !== 'starting') {
    setPreviewStatus('starting');
  }

  async function pickGalleryPhoto() {
    const [photo] = await imagePicker.pickPhotos({ source: 'gallery', maxCount: 1 });
    if (photo === null) {
      throw new Error('imagePicker could not decode the photo');
    }
    return photo;
  }

  return (
    <CaptureView
      {...props}
      cameraStatus={['denied', 'blocked'].includes(permissionStatus) ? 'denied' : previewStatus}
      renderPreview={style =>
        canRunCamera && (
          <CameraPreview
            ref={cameraRef}
            style={style}
            onReady={() => setPreviewStatus('ready')}
            onError={() => setPreviewStatus('failed')}
          />
        )
      }
      onCapture={() => onScan(() => cameraRef.current.capturePhoto())}
      onOpenGallery={() => onScan(pickGalleryPhoto)}
      onOpenSettings={permissions.openSettings}
      onRetryCamera={() => setPreviewStatus('starting')}
    >
      {attachedPhotos.length > 0 && (
        <AttachedPhotos
          photos={attachedPhotos}
          renderPhoto={({ id, filePath }, imageProps) => (
            <FindPhotoContainer findId={draft.id} photoId={id} filePath={filePath} {...imageProps} />
          )}
          onPress={onScanAttachedPhoto}
        />
      )}
    </CaptureView>
  );
}
