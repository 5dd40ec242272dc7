import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { PHOTO_MAX_SIZE_PX } from 'config/constants';
import { encodePhoto } from '../image-picker';

const CONSTRAINTS = { video: { facingMode: 'environment', width: PHOTO_MAX_SIZE_PX } };
const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover' };

/** Shows the computer's camera. */
export function CameraPreview({ ref, style, onReady, onError }) {
  const videoRef = useRef(null);
  const handleError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ capturePhoto: () => encodePhoto(videoRef.current) }));

  useEffect(() => {
    const video = videoRef.current;
    const streamAttachment = navigator.mediaDevices.getUserMedia(CONSTRAINTS).then(
      stream => {
        video.srcObject = stream;
      },
      error => handleError(error)
    );
    return () => {
      streamAttachment.then(() => video.srcObject?.getTracks().forEach(track => track.stop()));
    };
  }, []);

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline aria-hidden style={VIDEO_STYLE} onPlaying={onReady} />
    </View>
  );
}
