import { type CameraType, CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, toast } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { FileIntake } from '../hooks/useFileIntake';
import { toPickedFile } from '../services/pickers';
import { FullScreen } from './FullScreen';

export function CameraScreen({ intake }: { intake: FileIntake }) {
  const { t } = useTranslation(attachmentStrings);
  const styles = useStyles();
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [busy, setBusy] = useState(true);

  async function capture() {
    if (!camera.current) return;
    setBusy(true);
    try {
      const { uri } = await camera.current.takePictureAsync({ imageType: 'jpg', quality: 0.92 });
      const photo = await toPickedFile({ uri, mimeType: 'image/jpeg' });
      intake.closeCamera();
      await intake.take([photo]);
    } catch {
      toast.error(t('camera.failed'));
      setBusy(false);
    }
  }

  return (
    <FullScreen
      title={t('camera.title')}
      onClose={() => intake.closeCamera()}
      controls={
        <>
          <View style={styles.balance} />
          <Button icon="camera" label={t('camera.shutter')} busy={busy} onPress={capture} style={styles.shutter} />
          <IconButton
            icon="camera-reverse-outline"
            label={t('camera.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </>
      }
    >
      <CameraView
        ref={camera}
        facing={facing}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setBusy(false)}
        onMountError={() => intake.closeCamera(true)}
        style={styles.preview}
      />
    </FullScreen>
  );
}

const useStyles = makeStyles(({ size, space, radius }) => ({
  preview: { flex: 1 },
  balance: { width: size.touch },
  shutter: { flexShrink: 1, minHeight: size.addButton, marginVertical: space.sm, borderRadius: radius.full },
}));
