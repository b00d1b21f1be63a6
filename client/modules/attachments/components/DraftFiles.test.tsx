import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { assetStrings } from '@/i18n/en/assets';
import { attachmentStrings } from '@/i18n/en/attachments';
import { ScanSheet } from '@/modules/assets/components/ScanSheet';
import { useDraft } from '@/sync';
import { killApp, nativeError, renderScreen } from '@/testing';
import { useAttach } from '../hooks/useAttach';
import { cachedFile, willPickDocuments } from '@/testing/attachments';
import { AttachField } from './AttachButtons';

const mockTakePicture = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));
jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return createElement('CameraView', { testID: 'camera', ...props });
    },
  };
});

const MEGABYTE = 1024 * 1024;

function Form() {
  return <AttachField attach={useAttach(useDraft('form', {}))} />;
}

function willDecode(size) {
  const image = { ...size, release: jest.fn(), saveAsync: async () => ({ uri: cachedFile('saved.jpg', 2048).uri }) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce(context);
  return context;
}

const button = (name) => screen.getByRole('button', { name });

it('refuses a 30 MB file with its size, and keeps the one chosen with it', async () => {
  const { user } = await renderScreen(<Form />);
  willPickDocuments([cachedFile('video.mov', 30 * MEGABYTE), cachedFile('quote.pdf')]);
  await user.press(button('File'));

  expect(await screen.findByText('video.mov is too large (30 MB). A file can be at most 25 MB.')).toBeVisible();
  expect(await screen.findByText('quote.pdf')).toBeVisible();
  expect(screen.getAllByTestId('file')).toHaveLength(1);
});

it('takes ten files, says how many it left out, and lets one be removed', async () => {
  const { user } = await renderScreen(<Form />);
  willPickDocuments(range(12).map((page) => cachedFile(`page-${page}.pdf`)));
  await user.press(button('File'));

  expect(await screen.findByText('A message can have at most 10 files, so 2 were left out.')).toBeVisible();
  await user.press(button('Remove page-3.pdf'));
  await waitFor(() => expect(screen.getAllByTestId('file')).toHaveLength(9));
});

it('resizes a large photo before it checks the size, and deletes the copy that holds the location', async () => {
  const { user } = await renderScreen(<Form />);
  const original = cachedFile('IMG_0042.HEIC', 26 * MEGABYTE);
  const assets = [{ uri: original.uri, fileName: original.name, mimeType: 'image/heic' }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  const context = willDecode({ width: 3024, height: 4032 });
  await user.press(button('Photos'));

  expect(await screen.findByText('IMG_0042.jpg')).toBeVisible();
  expect(screen.getByText('JPG · 2 KB')).toBeVisible();
  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  await waitFor(() => expect(original.exists).toBe(false));
});

it('keeps a HEIC photo that the device cannot read as a labelled file', async () => {
  const { user } = await renderScreen(<Form />);
  const unreadable = { release: jest.fn(), renderAsync: () => Promise.reject(new Error('Unsupported')) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce(unreadable);
  willPickDocuments([cachedFile('IMG_0042.HEIC')], 'image/heic');
  await user.press(button('File'));

  expect(await screen.findByText('HEIC photo, no preview · 100 B')).toBeVisible();
});

it('attaches a photo from the camera, also after a shot that failed', async () => {
  const { user } = await renderScreen(<Form />);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: true });
  mockTakePicture
    .mockRejectedValueOnce(nativeError('ERR_CAMERA_IMAGE_CAPTURE'))
    .mockResolvedValueOnce({ uri: cachedFile('capture.jpg').uri });
  willDecode({ width: 1600, height: 1200 });
  await user.press(button('Camera'));
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
  await user.press(button('Take photo'));
  expect(await screen.findByText(attachmentStrings.t('camera.failed'))).toBeOnTheScreen();
  await user.press(button('Take photo'));

  expect(await screen.findByText(/^Photo .+\.jpg$/)).toBeVisible();
  expect(screen.queryByTestId('camera')).toBeNull();
});

const allowCamera = (granted) => Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted });
const failToMount = async () => fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'In use' });

it('says why a source gave nothing, and falls back to the file picker', async () => {
  const { user } = await renderScreen(<Form />);
  // The photo picker needs no permission. It fails when, say, a photo cannot be fetched from the cloud.
  launchImageLibraryAsync.mockRejectedValueOnce(nativeError('ERR_FAILED_TO_READ_IMAGE'));
  getDocumentAsync.mockRejectedValueOnce(nativeError('ERR_FAILED_TO_READ_DOCUMENT'));
  allowCamera(false);
  for (const [source, explanation] of [
    ['Camera', /needs access to a camera/],
    ['Photos', /photos could not be opened/],
    ['File', /file could not be opened/],
  ]) {
    await user.press(button(source));
    expect(await screen.findByText(explanation)).toBeVisible();
  }

  allowCamera(true);
  await user.press(button('Camera'));
  await failToMount();
  expect(screen.getByText(/needs access to a camera/)).toBeVisible();

  willPickDocuments([cachedFile('scan.pdf')]);
  await user.press(button('Choose a file'));
  expect(await screen.findByText('scan.pdf')).toBeVisible();
  expect(screen.queryByText(/needs access/)).toBeNull();
});

it('keeps its files, and says nothing, when a source is cancelled or the app is killed behind one', async () => {
  const app = await renderScreen(<Form />);
  const { user } = app;
  willPickDocuments([cachedFile('quote.pdf')]);
  await user.press(button('File'));
  await screen.findByText('quote.pdf');

  for (const picker of [getDocumentAsync, launchImageLibraryAsync]) {
    picker.mockResolvedValueOnce({ canceled: true, assets: null });
  }
  allowCamera(true);
  for (const name of ['File', 'Photos', 'Camera', 'Close'])
    await user.press(await screen.findByRole('button', { name }));
  expect([screen.queryByText(/could not|needs access|Preparing/), screen.queryByTestId('camera')]).toEqual([
    null,
    null,
  ]);

  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await user.press(button('Photos'));
  await killApp(app);
  await renderScreen(<Form />);
  expect(await screen.findByText('quote.pdf')).toBeVisible();
  expect(screen.getAllByTestId('file')).toHaveLength(1);
});

it('scans a tag once, and explains a camera that is denied or fails', async () => {
  const onScan = jest.fn();
  const scanner = (key) => <ScanSheet key={key} onScan={onScan} onClose={jest.fn()} />;
  allowCamera(false);
  const { rerender } = await renderScreen(scanner('denied'));
  expect(await screen.findByText(assetStrings.t('scan.denied'))).toBeVisible();

  allowCamera(true);
  rerender(scanner('allowed'));
  const camera = await screen.findByTestId('camera', { includeHiddenElements: true });
  // The camera reports a code for every frame that shows it.
  act(() => ['A-1', 'A-1'].forEach((data) => camera.props.onBarcodeScanned({ type: 'qr', data })));
  expect(onScan.mock.calls).toEqual([['A-1']]);

  act(() => camera.props.onMountError({ message: 'Camera session was reset' }));
  expect(screen.getByText(assetStrings.t('scan.unavailable'))).toBeVisible();
});
