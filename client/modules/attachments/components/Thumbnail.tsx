import { isPictureType } from '@schooldesk/contract/attachments/rules';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/common/components';
import { makeStyles } from '@/common/theme';
import type { ShownFile } from '../hooks/useRecordFiles';
import { Picture } from './Picture';

const ICONS: [RegExp, IconName][] = [
  [/^image\//, 'image-outline'],
  [/^video\//, 'videocam-outline'],
  [/^audio\//, 'musical-notes-outline'],
  [/csv|spreadsheet/, 'grid-outline'],
  [/zip|compressed|x-tar/, 'archive-outline'],
];

export function Thumbnail({ file, style }: { file: ShownFile; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const name = ICONS.find(([type]) => type.test(file.mimeType))?.[1] ?? 'document-text-outline';
  const icon = <Icon name={name} tone="indigo" />;
  return (
    <View aria-hidden style={[styles.tile, style]}>
      {isPictureType(file.mimeType) ? (
        <Picture file={file} part="thumbnail" placeholder={icon} style={styles.fill} />
      ) : (
        icon
      )}
    </View>
  );
}

const useStyles = makeStyles(({ tones, radius, size }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touch,
    height: size.touch,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: tones.indigo.tint,
  },
  fill: { width: '100%', height: '100%' },
}));
