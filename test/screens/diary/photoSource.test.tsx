import { screen } from '@testing-library/react-native';

import { pressButton } from '../../renderApp';
import { getShownPhotoUris, openDiary, startEntry } from './openDiary';

async function openForm() {
  const diary = await openDiary();
  await startEntry();
  return diary;
}

test('shows a picked photo from the app’s own directory', async () => {
  await openForm();

  await pressButton('Library');

  expect(getShownPhotoUris()).toEqual([
    expect.stringMatching(/^file:\/\/photos\//),
  ]);
});

test('uploads a photo from the camera', async () => {
  const { media } = await openForm();

  await pressButton('Camera');
  await pressButton('Shutter');

  expect(media.uploads[0].data.get('file')).toContain('captured.jpg');
});

test('keeps the photo when the picker is cancelled', async () => {
  const { device } = await openForm();
  await pressButton('Library');
  const [expectedUri] = getShownPhotoUris();
  device.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

  await pressButton('Replace');

  expect(getShownPhotoUris()).toEqual([expectedUri]);
});

test.each([
  ['photoPicker', 'denied', 'Library', 'Photo access is off'],
  ['photoPicker', 'limited', 'Library', 'Only some photos are allowed'],
  ['photoPicker', 'unavailable', 'Library', /Couldn’t get a photo/],
  ['camera', 'denied', 'Camera', 'Camera access is off'],
  ['camera', 'unavailable', 'Camera', 'The camera isn’t available'],
])(
  'saves without a photo when the %s is %s',
  async (service, answer, buttonName, expectedTitle) => {
    const { device, getEntries } = await openForm();
    device[service].permission.answer = answer;

    await pressButton(buttonName);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressButton('Continue without a photo');
    await pressButton('Save');

    expect(getEntries()).toMatchObject([{ photoKey: null }]);
  },
);

test('links to the settings when access is denied', async () => {
  const { device } = await openForm();
  device.camera.permission.answer = 'denied';
  await pressButton('Camera');

  await pressButton('Open settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});

test('picks among the allowed photos when access is limited', async () => {
  const { device } = await openForm();
  device.photoPicker.permission.answer = 'limited';
  await pressButton('Library');

  await pressButton('Choose an allowed photo');

  expect(getShownPhotoUris()).toHaveLength(1);
});

test('says so when the photo does not fit on the phone', async () => {
  const { device } = await openForm();
  jest.spyOn(device.photoFiles, 'moveFile').mockRejectedValue(new Error());

  await pressButton('Library');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

test('offers another pick after a photo could not be read', async () => {
  const { device } = await openForm();
  device.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'unavailable' });
  await pressButton('Library');

  await pressButton('Choose from library');

  expect(getShownPhotoUris()).toHaveLength(1);
});
