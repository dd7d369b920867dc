import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createImageFile, nativePickerModule } from './nativePhotos';

export const pressControl = async (label) => fireEventAsync.press(await screen.findByLabelText(label));

export const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function sendObstacle() {
  await pressControl('Obstacle');
  await pressControl('Send report');
}

export async function pickImages(images) {
  nativePickerModule.launchImageLibraryAsync.mockResolvedValueOnce({ assets: images.map(createImageFile) });
  await pressControl('Library');
}
