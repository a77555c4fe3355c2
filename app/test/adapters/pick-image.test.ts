import ImagePicker from 'react-native-image-crop-picker';
import { pickImage, takePhoto } from '../../adapters/phone/pick-image';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn(), openCamera: jest.fn() }));

const imagePicker = jest.mocked(ImagePicker);

test.each(['/tmp/crop.jpg', 'file:///tmp/crop.jpg'])(
  '%s becomes a form part with a file URL',
  async (path) => {
    imagePicker.openPicker.mockResolvedValue({ path, mime: 'image/jpeg' } as any);

    const { upload } = await pickImage('library');

    expect(upload).toEqual({ uri: 'file:///tmp/crop.jpg', name: 'crop.jpg', type: 'image/jpeg' });
  },
);

test('cancelling resolves to undefined', async () => {
  imagePicker.openPicker.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  await expect(pickImage('library')).resolves.toBeUndefined();
});

test('a denied camera permission says how to allow it', async () => {
  imagePicker.openCamera.mockRejectedValue({ code: 'E_NO_CAMERA_PERMISSION' });

  await expect(pickImage('camera')).rejects.toThrow('Allow access to the camera in Settings');
});

test('takePhoto opens the camera without a crop step', async () => {
  imagePicker.openCamera.mockResolvedValue({ path: '/tmp/door.jpg', mime: 'image/jpeg' } as any);

  const { uri } = await takePhoto();

  expect(uri).toBe('file:///tmp/door.jpg');
  expect(imagePicker.openCamera.mock.lastCall[0]).not.toHaveProperty('cropping');
});
