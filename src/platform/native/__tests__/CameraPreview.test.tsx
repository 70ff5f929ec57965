import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { CameraHandle } from '../../photos';
import { CameraPreview } from '../CameraPreview';
import { readStoredText } from './fakeFileSystem';
import { createFakeImage } from './fakeImage';

const mockCapturePhoto = jest.fn();
jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: () => ({ capturePhoto: mockCapturePhoto }),
}));

function capturePhoto() {
  const ref = createRef<CameraHandle>();
  render(<CameraPreview ref={ref} isActive onError={jest.fn()} />);
  return ref.current!.capturePhoto({ isFlashEnabled: true });
}

beforeEach(() => {
  mockCapturePhoto.mockResolvedValue({
    toImageAsync: async () => createFakeImage(1440, 1920),
    dispose: jest.fn(),
  });
});

it('saves a JPEG whose long side is 1,600 px', async () => {
  expect(readStoredText(await capturePhoto())).toBe('jpg 1200x1600');
});

it('does not request the flash from a camera that has none', async () => {
  await capturePhoto();

  expect(mockCapturePhoto).toHaveBeenLastCalledWith({ flashMode: 'off' }, {});
});

it('rejects when the capture fails', async () => {
  mockCapturePhoto.mockRejectedValue(new Error('Camera is closed'));

  await expect(capturePhoto()).rejects.toThrow('Camera is closed');
});
