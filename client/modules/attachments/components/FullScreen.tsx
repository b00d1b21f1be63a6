import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/common/components';
import { Overlay } from '@/common/components/Overlay';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

interface FullScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Centred at the bottom, within reach of a thumb. */
  controls: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** The frame of the viewer and the camera. */
export function FullScreen({ title, subtitle, actions, controls, children, onClose }: FullScreenProps) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.page, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}
      >
        <View style={styles.bar}>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
          <View style={styles.grow}>
            <Text variant="rowTitle" role="heading" numberOfLines={1} ellipsizeMode="middle">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        <View style={styles.stage}>{children}</View>
        <View style={[styles.bar, styles.controls]}>{controls}</View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.card },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  controls: { justifyContent: 'center', gap: space.xl },
  grow: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.well },
}));
