import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles, size, space, useReducedMotion } from '@/common/theme';
import { Button } from './Button';
import { IconBadge } from './Icon';
import { toastLayers } from './layers';
import { Text } from './Text';
import { toast, useNotice, type Notice } from './toast';

const LOOKS = {
  success: { name: 'checkmark', tone: 'green' },
  error: { name: 'alert', tone: 'red' },
  info: { name: 'information', tone: 'indigo' },
} as const;

const config: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<Notice>) => isVisible && <NoticeCard {...props} />,
};

const AT_ONCE = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const styles = useStyles();
  const topmost = toastLayers.useIsTopmost();
  const notice = useNotice((state) => state.notice);
  return (
    <View aria-live="polite" style={styles.region}>
      {topmost && notice && <ShownNotice notice={notice} />}
    </View>
  );
}

function ShownNotice({ notice }: { notice: Notice }) {
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();
  useEffect(() => {
    Toast.show({ type: 'notice', props: notice, autoHide: false, onHide: toast.hide });
  }, [notice]);
  return <Toast config={config} topOffset={top + space.sm} animationConfig={still ? AT_ONCE : undefined} />;
}

function NoticeCard({ kind, message, action }: Notice) {
  const styles = useStyles();
  return (
    <View testID="toast" style={[styles.card, !action && styles.inert]}>
      <IconBadge {...LOOKS[kind]} size={28} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="text"
          label={action.label}
          onPress={() => {
            toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  region: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  card: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: size.dialog,
    marginHorizontal: space.page,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  // Taps reach the header underneath.
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.md, paddingRight: space.xs },
}));
