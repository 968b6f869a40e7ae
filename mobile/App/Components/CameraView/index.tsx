import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraProps } from './CameraProps';

export function CameraView({ ref, facing, active, onReady, onError }: CameraProps) {
  const camera = useCameraDevice(facing);
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { filePath } = await photos.capturePhotoToFile({}, {});
      await CameraRoll.saveAsset(`file://${filePath}`, { type: 'photo' });
    },
  }));

  return camera ? (
    <Camera
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      device={camera}
      isActive={active}
      outputs={[photos]}
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
