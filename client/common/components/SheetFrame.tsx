import { useEffect, useState, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView } from '@/common/keyboard/useFieldInView';
import { makeStyles, useLayout, useReducedMotion, useTheme } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { nativeDriver } from './platform';
import { isSecondTap } from './secondTap';
import { Text } from './Text';

export type SheetFrameProps = {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  /** A 720-point dialog on wide screens. */
  large?: boolean;
  testID?: string;
};

export function SheetFrame({
  title,
  onClose: close,
  children,
  footer,
  scroll = true,
  large,
  testID,
  overlay,
}: SheetFrameProps & { overlay?: ReactNode }) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  // In a browser, a press handler is swapped only after the paint, and the old one may not know to ask first.
  const onClose = useLatestCallback(close);
  const { space, motion } = useTheme();
  const { roomy } = useLayout();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(still ? 1 : 0));
  const fieldInView = useFieldInView('sheet');
  useEffect(() => {
    Animated.timing(shown, { toValue: 1, duration: motion.normal, useNativeDriver: nativeDriver }).start();
  }, [shown, motion]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [roomy ? space.sm : space.xxxl, 0] });

  return (
    <Overlay title={title} onClose={onClose}>
      {/* A responder rather than a button, so that the scrim takes no focus. */}
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => isSecondTap(event) || onClose()}
        style={[styles.scrim, { opacity: shown }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboard}>
        <View style={[styles.stage, roomy && styles.centred, { paddingTop: insets.top + space.xl }]}>
          <Animated.View
            testID={testID}
            tabIndex={-1}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              roomy ? styles.dialog : { paddingBottom: Math.max(insets.bottom, space.lg) },
              roomy && large && styles.large,
              { transform: [{ translateY }] },
            ]}
          >
            {!roomy && <View style={styles.handle} />}
            <View style={styles.head}>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} color="secondary" onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView {...fieldInView} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.shrinks]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadows }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  keyboard: { flex: 1, pointerEvents: 'box-none' },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  panel: {
    ...shadows.floating,
    flexShrink: 1,
    paddingTop: space.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    paddingTop: space.md,
    paddingBottom: space.lg,
    borderRadius: radius.card,
  },
  large: { maxWidth: size.readable },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  head: { flexDirection: 'row', paddingLeft: space.page, paddingRight: space.sm, paddingTop: space.xs },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.md, paddingHorizontal: space.page, paddingVertical: space.xs },
  shrinks: { flexShrink: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.page, paddingTop: space.md, paddingBottom: space.xs },
}));
