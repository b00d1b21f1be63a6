import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import { toPickedFile } from '../services/pickers';
import type { DropZoneProps } from './DropZone';

const carriesFiles = (data: DataTransfer | null): data is DataTransfer => data?.types.includes('Files') ?? false;

/** Office programs put a picture of copied cells or paragraphs beside their text, and the text is what is meant. */
const isRichText = ({ types }: DataTransfer) => types.includes('text/html') && types.includes('text/plain');

export function DropZone({ attach, children, ...view }: DropZoneProps) {
  const { t } = useTranslation(attachmentStrings);
  const styles = useStyles();
  const zone = useRef<View>(null);
  const [hovered, setHovered] = useState(false);
  const active = attach !== undefined;

  const take = useEffectEvent(({ files }: DataTransfer) => {
    const found = [...files].map((blob) =>
      toPickedFile({ uri: URL.createObjectURL(blob), name: blob.name, mimeType: blob.type, blob }),
    );
    void Promise.all(found).then((picked) => attach?.take(picked));
  });

  useEffect(() => {
    const element = zone.current;
    if (!active || !(element instanceof HTMLElement)) return;
    const listening = new AbortController();
    const { signal } = listening;

    // An inner zone has prevented the default by the time that an outer one hears the event.
    function onDrag(event: DragEvent) {
      const { type, dataTransfer, defaultPrevented } = event;
      const mine = type !== 'dragleave' && !defaultPrevented && carriesFiles(dataTransfer);
      setHovered(mine && type === 'dragover');
      if (!mine) return;
      event.preventDefault();
      if (type === 'drop') take(dataTransfer);
    }
    function onPaste(event: ClipboardEvent) {
      const { clipboardData, defaultPrevented } = event;
      if (defaultPrevented || !carriesFiles(clipboardData) || isRichText(clipboardData)) return;
      event.preventDefault();
      take(clipboardData);
    }

    for (const type of ['dragover', 'dragleave', 'drop'] as const) element.addEventListener(type, onDrag, { signal });
    element.addEventListener('paste', onPaste, { signal });
    return () => listening.abort();
  }, [active]);

  return (
    <View ref={zone} {...view}>
      {children}
      {hovered && (
        <View style={styles.veil}>
          <Icon name="cloud-upload-outline" size={28} color="action" />
          <Text variant="rowTitle" color="action">
            {t('drop')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  veil: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.action,
    borderRadius: radius.row,
    backgroundColor: colors.actionTint,
    opacity: 0.95,
    pointerEvents: 'none',
  },
}));
