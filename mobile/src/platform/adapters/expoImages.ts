import { MAX_PHOTO_SIDE_PX, PHOTO_JPEG_QUALITY } from '@gabarit/core/schemas/report';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's picker needs no permission. */
export async function pickImages(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: maxCount,
  });
  // Android's document picker, which older phones use, ignores selectionLimit.
  return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
}

export async function resizeImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Only the decoded image has its true orientation.
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
  }
  const resizedImage = await context.renderAsync();
  const jpeg = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY / 100 });
  for (const nativeObject of [context, originalImage, resizedImage]) nativeObject.release();
  return jpeg.uri;
}
