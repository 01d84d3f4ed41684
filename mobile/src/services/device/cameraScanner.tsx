import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { BarcodeScanner, ViewfinderProps } from '../services';

/** The retail symbologies. A back label's QR code is ignored. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128'],
};

function CameraViewfinder({ isTorchOn, onScan, onUnavailable }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}

export const cameraScanner: BarcodeScanner = {
  async checkPermission(shouldPrompt) {
    const permission = await (shouldPrompt
      ? Camera.requestCameraPermissionsAsync()
      : Camera.getCameraPermissionsAsync());
    return permission.granted;
  },
  openSettings: () => Linking.openSettings(),
  Viewfinder: CameraViewfinder,
};
