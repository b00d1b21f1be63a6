import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useOnline } from '@/common/api/connection';
import { makeStyles } from '@/common/theme';
import { useFileUri } from '@/sync';
import type { ShownFile } from '../hooks/useRecordFiles';
import type { ContentPart } from '../services/content';
import { pictureSource } from '../services/pictureSource';

interface PictureProps {
  file: ShownFile;
  part: ContentPart;
  /** Without one, the picture is decoration inside something that has a label. */
  label?: string;
  /** Drawn until the picture is there. */
  placeholder: ReactNode;
  /** Drawn when it cannot be loaded, in place of the placeholder. */
  failure?: (retry: () => void) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface LayerProps extends Pick<PictureProps, 'file' | 'part' | 'label'> {
  onSettled: (state: 'shown' | 'failed') => void;
}

function Layer({ source, part, label = '', onSettled }: LayerProps & { source: ImageSource | undefined }) {
  if (!source) return null;
  // Memory only, so that nothing of a school's records stays on a shared device.
  return (
    <Image
      source={source}
      cachePolicy="memory"
      contentFit={part === 'thumbnail' ? 'cover' : 'contain'}
      accessible={label !== ''}
      accessibilityLabel={label}
      alt={label}
      onLoad={() => onSettled('shown')}
      onError={() => onSettled('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}

function DeviceLayer(props: LayerProps) {
  const uri = useFileUri(props.file);
  const source = useMemo(() => (uri ? { uri } : undefined), [uri]);
  return <Layer {...props} source={source} />;
}

function ServerLayer(props: LayerProps) {
  const { file, part, onSettled } = props;
  const { id, mimeType } = file;
  const [source, setSource] = useState<ImageSource>();
  useEffect(() => {
    pictureSource({ id, mimeType, part }).then(setSource, () => onSettled('failed'));
  }, [id, mimeType, part, onSettled]);
  return <Layer {...props} source={source} />;
}

/** The waits before a picture with no button for it is tried again. */
const RETRY_DELAYS_MS = [2000, 4000, 8000, 15_000, 30_000, 60_000, 120_000];

/** Give it a key when its file can change. */
export function Picture({ placeholder, failure, style, ...picture }: PictureProps) {
  const styles = useStyles();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const online = useOnline();
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && state === 'failed') setState('loading');
  }
  const [retries, setRetries] = useState(0);
  const delayMs = state === 'failed' && online && !failure ? RETRY_DELAYS_MS[retries] : undefined;
  useEffect(() => {
    if (delayMs === undefined) return;
    const timer = setTimeout(() => {
      setRetries((count) => count + 1);
      setState('loading');
    }, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  const SourceLayer = picture.file.attachment ? ServerLayer : DeviceLayer;
  return (
    <View style={[styles.frame, style]}>
      {state === 'failed' && failure ? failure(() => setState('loading')) : state !== 'shown' && placeholder}
      {state !== 'failed' && <SourceLayer {...picture} onSettled={setState} />}
    </View>
  );
}

const useStyles = makeStyles(() => ({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } }));
