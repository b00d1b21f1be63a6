import { View, type StyleProp, type ViewStyle } from 'react-native';
import { EmptyState, ErrorBoundary, Screen } from '@/common/components';
import { useRegistry, type Widget } from '@/common/navigation';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { dashboardStrings } from '@/i18n/en/dashboard';
import { useRefresh } from '@/sync';
import { SetupChecklist } from '../components/SetupChecklist';
import { WidgetFailure } from '../components/WidgetFailure';

export function DashboardScreen() {
  const { t } = useTranslation(dashboardStrings);
  const styles = useStyles();
  const { widgets } = useRegistry();
  const { wide, largeText } = useLayout();
  const refresh = useRefresh();
  const ofSize = (wanted: Widget['size']) => widgets.filter(({ size }) => size === wanted);
  const tiles = ofSize('tile');
  // Alone, a tile would stretch across a wide screen, so it tops the first column.
  const [inRow, inColumn] = tiles.length > 1 ? [tiles, []] : [[], tiles];
  const tileStyle = wide && !largeText ? styles.quarterTile : wide || !largeText ? styles.halfTile : styles.wholeTile;
  const column = [styles.column, wide && styles.half];
  return (
    <Screen title={t('title')} onRefresh={() => refresh()}>
      <SetupChecklist />
      {widgets.length === 0 && <EmptyState icon="grid-outline" title={t('empty.title')} message={t('empty.message')} />}
      {ofSize('lead').map((widget) => (
        <Contained key={widget.key} widget={widget} />
      ))}
      <Widgets widgets={inRow} style={styles.tiles} slotStyle={tileStyle} />
      <View style={[styles.column, wide && styles.beside]}>
        <Widgets widgets={[...inColumn, ...ofSize(wide ? 'card' : 'list')]} style={column} />
        <Widgets widgets={ofSize(wide ? 'list' : 'card')} style={column} />
      </View>
    </Screen>
  );
}

function Contained({ widget: { key, component: Content } }: { widget: Widget }) {
  return (
    <ErrorBoundary fallback={(retry) => <WidgetFailure widgetKey={key} onRetry={retry} />}>
      <Content />
    </ErrorBoundary>
  );
}

type WidgetsProps = { widgets: Widget[]; style: StyleProp<ViewStyle>; slotStyle?: ViewStyle };

function Widgets({ widgets, style, slotStyle }: WidgetsProps) {
  if (widgets.length === 0) return null;
  return (
    <View style={style}>
      {widgets.map((widget) => (
        <View key={widget.key} style={slotStyle}>
          <Contained widget={widget} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // Each basis is just too wide for one more tile in the row, and a short last row grows to fill the width.
  wholeTile: { flexGrow: 1, flexBasis: '51%' },
  halfTile: { flexGrow: 1, flexBasis: '34%' },
  quarterTile: { flexGrow: 1, flexBasis: '20%' },
  column: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
}));
