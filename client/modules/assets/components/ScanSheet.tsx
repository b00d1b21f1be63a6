import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, Sheet, Text } from '@/common/components';
import { tapHaptic } from '@/common/device/haptics';
import { onPlainHttp } from '@/common/device/plainHttp';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { prepareDecoder } from '../services/decoder';

const BARCODES: BarcodeSettings = { barcodeTypes: ['qr', 'code128', 'code39'] };

type CameraState = 'starting' | 'ready' | 'needsHttps' | 'denied' | 'unavailable';

async function startCamera(): Promise<CameraState> {
  if (onPlainHttp) return 'needsHttps';
  try {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'denied';
    await prepareDecoder();
    return 'ready';
  } catch {
    return 'unavailable';
  }
}

/** Asks for the camera when it opens, and reports the first code that it reads. */
export function ScanSheet({ onScan, onClose }: { onScan: (code: string) => void; onClose: () => void }) {
  const { t } = useTranslation(assetStrings);
  const styles = useStyles();
  const [state, setState] = useState<CameraState>('starting');
  const scanned = useRef(false);
  useEffect(() => void startCamera().then(setState), []);

  const read = ({ data }: { data: string }) => {
    if (scanned.current) return;
    scanned.current = true;
    tapHaptic();
    onClose();
    onScan(data);
  };

  return (
    <Sheet title={t('scan.action')} onClose={onClose}>
      {state === 'needsHttps' && (
        <EmptyState icon="lock-closed-outline" title={t('scan.needsHttps')} message={t('scan.askForHttps')} />
      )}
      {state === 'denied' && <EmptyState icon="camera-outline" title={t('scan.denied')} message={t('scan.allow')} />}
      {state === 'unavailable' && (
        <EmptyState icon="camera-outline" title={t('scan.unavailable')} message={t('scan.typeInstead')} />
      )}
      {(state === 'starting' || state === 'ready') && (
        <>
          <View aria-hidden style={styles.finder}>
            {state === 'ready' && (
              <CameraView
                facing="back"
                barcodeScannerSettings={BARCODES}
                onBarcodeScanned={read}
                onMountError={() => setState('unavailable')}
                style={styles.camera}
              />
            )}
          </View>
          <Text variant="bodySmall" color="secondary" center>
            {t('scan.hint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  finder: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: radius.row, backgroundColor: colors.well },
  camera: { flex: 1 },
}));
