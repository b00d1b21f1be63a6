import type { ImportProgress } from '@schooldesk/contract/imports/schemas';
import { View } from 'react-native';
import { Card, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { importStrings } from '@/i18n/en/imports';

/** Where each stage starts on the bar, in per cent. */
const STARTS = { sending: 5, reading: 15, checking: 30, saving: 45 };

export function ProgressCard({ progress }: { progress?: ImportProgress }) {
  const { t } = useTranslation(importStrings);
  const styles = useStyles();
  const { stage = 'sending', done = 0, total = 0 } = progress ?? {};
  const percent = Math.round(STARTS[stage] + (total && (done / total) * (100 - STARTS.saving)));
  const label = t(`stage.${stage}`, { done: done.toLocaleString(), total: total.toLocaleString() });
  return (
    <Card>
      <Text role="status" weight="medium">
        {label}
      </Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  track: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.actionTint },
  bar: { height: space.sm, backgroundColor: colors.action },
}));
