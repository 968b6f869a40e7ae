import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import { saveToDownloads } from '../../Helpers/saveToDownloads.web';
import type { CameraProps } from './CameraProps';

const facingModes = { back: 'environment', front: 'user' };
const fill: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function CameraView({ ref, facing, active, onReady, onError }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const element = video.current;
    if (!active || !element) {
      return;
    }
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: facingModes[facing] } })
      .then(stream => (element.srcObject = stream), reportError);
    return () => void opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [active, facing]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!video.current) {
        throw new Error('The camera is closed.');
      }
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext('2d')?.drawImage(video.current, 0, 0);
      const picture = await canvas.convertToBlob({ type: 'image/jpeg' });
      saveToDownloads(URL.createObjectURL(picture), `photo-${Date.now()}.jpg`);
    },
  }));

  return <video ref={video} autoPlay muted playsInline onPlaying={onReady} style={fill} />;
}
