import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoCameraProps } from '../photos';

export function ExpoPhotoCamera({ ref, onReady, onError }: PhotoCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: async () => (await cameraRef.current!.takePictureAsync()).uri }), []);
  return (
    <CameraView
      ref={cameraRef}
      testID="photoCamera"
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
