import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../services/photos';

export function Viewfinder({
  ref,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await output.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
