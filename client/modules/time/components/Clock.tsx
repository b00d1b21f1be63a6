import type { Timer } from '@schooldesk/contract/time/schemas';
import { Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useElapsed } from '../hooks/useElapsed';
import { formatElapsed } from '../services/timers';

/** The only part that draws again each second. */
export function Clock({ timer, small }: { timer: Timer; small?: boolean }) {
  const styles = useStyles();
  return (
    <Text variant={small ? 'labelSmall' : 'label'} weight="semibold" tone="indigo" testID="clock" style={styles.digits}>
      {formatElapsed(useElapsed(timer))}
    </Text>
  );
}

const useStyles = makeStyles(() => ({ digits: { fontVariant: ['tabular-nums'] } }));
