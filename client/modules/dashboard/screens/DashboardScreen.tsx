import { View } from 'react-native';
import { EmptyState, ErrorBoundary, Screen } from '@/common/components';
import { useRegistry, type Widget } from '@/common/navigation';
import { makeStyles, useLayout } from '@/common/theme';
import { t } from '@/i18n/en/dashboard';
import { useRefresh } from '@/sync';
import { WidgetFailure } from '../components/WidgetFailure';

export function DashboardScreen() {
  const { widgets } = useRegistry();
  const { roomy } = useLayout();
  const refresh = useRefresh();
  const tiles = widgets.filter(({ size }) => size === 'tile');
  const cards = widgets.filter(({ size }) => size === 'card');
  return (
    <Screen title={t('title')} onRefresh={() => refresh()}>
      {widgets.length === 0 && <EmptyState icon="grid-outline" title={t('empty.title')} message={t('empty.message')} />}
      <WidgetGrid widgets={tiles} columns={roomy ? 4 : 2} />
      <WidgetGrid widgets={cards} columns={roomy ? 2 : 1} />
    </Screen>
  );
}

function WidgetGrid({ widgets, columns }: { widgets: Widget[]; columns: number }) {
  const styles = useStyles();
  if (widgets.length === 0) return null;
  return (
    <View style={styles.grid}>
      {widgets.map(({ key, component: Content }) => (
        // A basis just too wide for one more column lets a short last row fill the width.
        <View key={key} style={[styles.slot, { flexBasis: `${100 / (columns + 1)}%` }]}>
          <ErrorBoundary fallback={(retry) => <WidgetFailure widgetKey={key} onRetry={retry} />}>
            <Content />
          </ErrorBoundary>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  slot: { flexGrow: 1, minWidth: 0 },
}));
