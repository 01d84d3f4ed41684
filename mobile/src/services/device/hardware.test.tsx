import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { Passkey } from 'react-native-passkey';
import { cameraScanner } from './cameraScanner';
import { createConnectivity } from './connectivity';
import { keepScreenAwake } from './keepScreenAwake';
import { ManualCardTerminal } from './ManualCardTerminal';
import { nativePasskeys } from './passkeys';
import { pickPhoto } from './pickPhoto';
import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-image-picker');
jest.mock('expo-keep-awake');
jest.mock('react-native-passkey');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('camera scanner', () => {
  function renderViewfinder() {
    const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
    render(<cameraScanner.Viewfinder isTorchOn={false} {...handlers} />);
    return { ...handlers, camera: screen.UNSAFE_getByType(CameraView) };
  }

  it('prompts for the permission only when shouldPrompt is true', async () => {
    jest
      .spyOn(Camera, 'getCameraPermissionsAsync')
      .mockResolvedValue({ status: 'undetermined', granted: false });
    jest
      .spyOn(Camera, 'requestCameraPermissionsAsync')
      .mockResolvedValue({ status: 'granted', granted: true });

    expect(await cameraScanner.checkPermission(false)).toBe(false);
    expect(await cameraScanner.checkPermission(true)).toBe(true);
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('reports retail barcodes and does not look for QR codes', () => {
    const { camera, onScan } = renderViewfinder();

    fireEvent(camera, 'barcodeScanned', { type: 'ean13', data: '3760001000013' });

    expect(onScan).toHaveBeenCalledWith('3760001000013');
    expect(camera.props.barcodeScannerSettings.barcodeTypes).toEqual(
      expect.arrayContaining(['ean13', 'ean8', 'upc_a']),
    );
    expect(camera.props.barcodeScannerSettings.barcodeTypes).not.toContain('qr');
  });

  it('reports a camera that cannot start', () => {
    const { camera, onUnavailable } = renderViewfinder();

    fireEvent(camera, 'mountError', { message: 'Camera could not be started' });

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('photo picker', () => {
  it('opens the library without a permission, and resolves to null when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await pickPhoto('library')).toBeNull();
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a denied camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

    await expect(pickPhoto('camera')).rejects.toMatchObject({ code: 'camera_denied' });
  });

  it('reports a storage permission that is denied on Android 9', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(pickPhoto('camera')).rejects.toMatchObject({ code: 'camera_denied' });
  });

  it.each([
    [4032, 3024, { width: 640 }],
    [3024, 4032, { height: 640 }],
  ])('converts a %d by %d image to a JPEG of %j', async (width, height, expectedSize) => {
    const saveAsync = jest.fn(async () => ({ base64: '/9j/4AAQ' }));
    const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
    ImageManipulator.manipulate.mockReturnValueOnce({ resize });
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///photo.heic', width, height }] });

    expect(await pickPhoto('library')).toBe('/9j/4AAQ');
    expect(resize).toHaveBeenCalledWith(expectedSize);
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg', base64: true }));
  });
});

describe('passkeys', () => {
  it.each(['create', 'get'])('passes base64url JSON through %s unchanged', async (method) => {
    const credential = { id: 'a-b_c', rawId: 'a-b_c', type: 'public-key' };
    Passkey[method].mockResolvedValueOnce(credential);

    expect(await nativePasskeys[method]({ challenge: 'x-y_z' })).toEqual(credential);
    expect(Passkey[method]).toHaveBeenCalledWith({ challenge: 'x-y_z' });
  });

  it.each([
    ['get', 'UserCancelled', 'passkey_cancelled'],
    ['get', 'NoCredentials', 'passkey_missing'],
    ['get', 'NotSupported', 'passkey_unsupported'],
    ['create', 'TimedOut', 'passkey_cancelled'],
    ['create', 'CredentialAlreadyExists', 'passkey_exists'],
    ['create', 'NoCreateOption', 'passkey_unsupported'],
  ])('reports %s failing with %s as %s', async (method, error, code) => {
    Passkey[method].mockRejectedValueOnce({ error });

    await expect(nativePasskeys[method]({})).rejects.toMatchObject({ code });
  });
});

describe('connectivity', () => {
  it('turns off the reachability request of NetInfo', () => {
    createConnectivity('https://api.example.com');

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
    expect(configuration.reachabilityUrl).toBe('https://api.example.com/health');
  });

  it.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null }, true],
    [{ isConnected: false }, false],
  ])('reports %j as %s', (state, expectedIsConnected) => {
    const listener = jest.fn();
    createConnectivity('https://api.example.com').subscribe(listener);

    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    emitState(state);

    expect(listener).toHaveBeenCalledWith(expectedIsConnected);
  });
});

it('keeps secure values out of a backup that is restored onto another device', async () => {
  await nativeSecureStorage.setItem('refresh-token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refresh-token', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});

it('keeps the screen awake until every request is released', async () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseFirst = keepScreenAwake();
  keepScreenAwake();

  releaseFirst();
  await jest.runAllTimersAsync();

  expect(activeTags.size).toBe(1);
});

it.each(['approved', 'declined', 'cancelled'])('resolves a manual card charge as %s', async (outcome) => {
  const terminal = new ManualCardTerminal();
  const charge = terminal.charge();

  terminal.reportOutcome(outcome);

  expect(await charge).toEqual({ outcome, externalRef: null });
});
