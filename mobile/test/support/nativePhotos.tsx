// Replaces the native side of expo-camera, expo-image-picker and expo-image-manipulator. An image is a file in
// expo-file-system's own mock, which holds its size and encoding as JSON.
import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export function createImageFile(image) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(JSON.stringify(image));
  return { uri: file.uri };
}

export function readImageFile({ uri }) {
  return JSON.parse(new File(uri).textSync());
}

export const nativeCameraModule = { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) };

export function NativeCameraView({ ref, ...viewProps }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => createImageFile({ width: 3_000, height: 4_000 }) }));
  return <View {...viewProps} />;
}

export const nativePickerModule = { launchImageLibraryAsync: jest.fn() };

export const nativeManipulatorModule = {
  manipulate(uri) {
    let { width, height } = readImageFile({ uri });
    return {
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [width * scale, height * scale];
      },
      renderAsync: async () => ({
        width,
        height,
        saveAsync: async (options) => createImageFile({ width, height, ...options }),
        release() {},
      }),
      release() {},
    };
  },
};
