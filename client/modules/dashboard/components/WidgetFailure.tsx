import { Button, Card, Inline, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { dashboardStrings } from '@/i18n/en/dashboard';

type WidgetFailureProps = {
  widgetKey: string;
  title?: string;
  offline?: boolean;
  busy?: boolean;
  onRetry: () => unknown;
};

export function WidgetFailure({ widgetKey, title, offline, busy, onRetry }: WidgetFailureProps) {
  const { t } = useTranslation(dashboardStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  return (
    <Card edge={offline ? 'amber' : 'red'} testID={`widget-${widgetKey}`} style={styles.card}>
      {title ? <Text variant="rowTitle">{title}</Text> : null}
      <Inline wrap spread>
        <Text variant="bodySmall" color="secondary" role="status" style={styles.message}>
          {t(offline ? 'notSaved' : 'failed')}
        </Text>
        <Button compact variant="tinted" label={common('tryAgain')} busy={busy} onPress={onRetry} />
      </Inline>
    </Card>
  );
}

const useStyles = makeStyles(() => ({ card: { flexGrow: 1 }, message: { flexShrink: 1 } }));
