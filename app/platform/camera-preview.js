import { useImperativeHandle } from 'react';
import { encodeImage } from './image-picker';

/**
 * Returns a component that runs the back camera while it is mounted; the caller requests the permission first. After
 * `onReady`, its ref's `capturePhoto()` resolves to a photo like those of `imagePicker.pickPhotos`.
 */
export function createCameraPreview({ Camera, CommonResolutions, usePhotoOutput }) {
  return function CameraPreview({ ref, style, onReady, onError }) {
    const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.FHD_4_3, containerFormat: 'jpeg' });

    useImperativeHandle(ref, () => ({
      // Unlike `capturePhotoToFile`, this leaves no plaintext of a secret find on disk.
      async capturePhoto() {
        const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
        try {
          return await encodeImage(await photo.toImageAsync());
        } finally {
          photo.dispose();
        }
      }
    }));

    return (
      <Camera
        isActive
        device="back"
        outputs={[photoOutput]}
        resizeMode="cover"
        // Android's default SurfaceView does not support views layered over it.
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        style={style}
        onPreviewStarted={onReady}
        onError={onError}
      />
    );
  };
}
