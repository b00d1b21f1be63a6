import { useRef, useState } from 'react';
import { ActivityIndicator, type GestureResponderEvent, ScrollView, View } from 'react-native';
import { EmptyState } from '@/common/components';
import { makeStyles, useTheme } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import { commonStrings } from '@/i18n/en/common';
import type { ShownFile } from '../hooks/useRecordFiles';
import { Picture } from './Picture';

const ZOOM = 2.5;
const SWIPE_POINTS = 64;

interface ViewerStageProps {
  file: ShownFile;
  zoomed: boolean;
  onSwipe: (step: number) => void;
}

export function ViewerStage({ file, zoomed, onSwipe }: ViewerStageProps) {
  const { t } = useTranslation(attachmentStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const { colors } = useTheme();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const swipeStart = useRef(0);

  const picture = (
    <Picture
      file={file}
      part="content"
      label={file.name}
      style={styles.fill}
      placeholder={<ActivityIndicator aria-label={common('loading')} color={colors.action} />}
      failure={(retry) => (
        <EmptyState
          icon="image-outline"
          title={t('viewer.failedTitle')}
          message={t('viewer.failed')}
          action={{ label: common('tryAgain'), onPress: retry }}
        />
      )}
    />
  );

  if (zoomed) {
    const aspect = (file.attachment?.width ?? stage.width) / (file.attachment?.height ?? stage.height) || 1;
    const width = Math.min(stage.width, stage.height * aspect) * ZOOM;
    const height = width / aspect;
    const centre = () => {
      across.current?.scrollTo({ x: Math.max(0, width - stage.width) / 2, animated: false });
      down.current?.scrollTo({ y: Math.max(0, height - stage.height) / 2, animated: false });
    };
    return (
      <ScrollView ref={down} contentContainerStyle={styles.centred} onContentSizeChange={centre}>
        <ScrollView
          ref={across}
          horizontal
          tabIndex={0}
          style={styles.strip}
          contentContainerStyle={styles.centred}
          onContentSizeChange={centre}
        >
          <View style={{ width, height }}>{picture}</View>
        </ScrollView>
      </ScrollView>
    );
  }

  const endSwipe = ({ nativeEvent }: GestureResponderEvent) => {
    const distance = nativeEvent.pageX - swipeStart.current;
    if (Math.abs(distance) >= SWIPE_POINTS) onSwipe(distance < 0 ? 1 : -1);
  };
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        swipeStart.current = nativeEvent.pageX;
      }}
      onResponderRelease={endSwipe}
    >
      {picture}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  strip: { flexGrow: 0 },
}));
