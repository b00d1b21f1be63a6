import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Slots } from '@/common/components/Slots';
import { HardwareKeys } from '@/common/keyboard/keys';
import { useVisibleViewport } from '@/common/keyboard/useVisibleViewport';
import { useRegistry } from '@/common/navigation';
import { makeStyles, useLayout } from '@/common/theme';
import { Sidebar } from './Sidebar';

/**
 * The sidebar and banners around the signed-in screens. The screens stay mounted at every width, so they keep their
 * state.
 */
export function Frame({ current, children }: { current: string | undefined; children: ReactNode }) {
  const styles = useStyles();
  const { wide, roomy } = useLayout();
  const insets = useSafeAreaInsets();
  const { banners, background } = useRegistry();
  useVisibleViewport();
  return (
    <View style={styles.frame}>
      {wide && <Sidebar current={current} />}
      <View
        role="main"
        style={[
          styles.content,
          wide && { paddingTop: insets.top, paddingRight: insets.right, paddingBottom: insets.bottom },
        ]}
      >
        {wide && <Slots slots={banners} props={{}} />}
        {children}
      </View>
      {roomy && <HardwareKeys />}
      <Slots slots={background} props={{}} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  content: { flex: 1, minWidth: 0 },
}));
