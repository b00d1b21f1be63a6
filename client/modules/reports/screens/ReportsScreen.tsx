import { EDITS_REPORTS } from '@schooldesk/contract/reports/rules';
import { useState } from 'react';
import { EmptyState, PagedList, Row, Screen, SplitView, Stack, Text } from '@/common/components';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { reportStrings } from '@/i18n/en/reports';
import { ReportDetail } from '../components/ReportDetail';
import { ReportSheet } from '../components/ReportSheet';
import { useReports } from '../services/api';
import { summaryOf } from '../services/summary';

export function ReportsScreen() {
  const { t } = useTranslation(reportStrings);
  const navigation = useAppNavigation<'Reports'>();
  const selectedId = useParams<'Reports'>()?.selected;
  const { wide } = useLayout();
  const open = (id: string) => (wide ? navigation.setParams({ selected: id }) : navigation.navigate('Report', { id }));
  const close = () => navigation.setParams({ selected: undefined });
  return (
    <SplitView
      list={<ReportList selectedId={selectedId} onOpen={open} />}
      detail={
        selectedId && (
          <ReportDetail key={selectedId} id={selectedId} onBack={wide ? undefined : close} onDeleted={close} />
        )
      }
      placeholder={<EmptyState icon="bar-chart-outline" title={t('pick')} message={t('pickHint')} />}
    />
  );
}

function ReportList({ selectedId, onOpen }: { selectedId?: string; onOpen: (id: string) => void }) {
  const { t } = useTranslation(reportStrings);
  const reports = useReports();
  const [adding, setAdding] = useState(false);
  const add = useAllows(EDITS_REPORTS) ? { label: t('add'), onPress: () => setAdding(true) } : undefined;
  return (
    <Screen scroll={false} title={t('title')} add={add}>
      <PagedList
        query={reports}
        renderItem={({ item }) => (
          <Row edge="indigo" selected={item.id === selectedId} onPress={() => onOpen(item.id)}>
            <Stack gap="xxs">
              <Text variant="rowTitle">{item.name}</Text>
              <Text variant="caption" color="secondary">
                {summaryOf(item.definition)}
              </Text>
            </Stack>
          </Row>
        )}
        empty={<EmptyState icon="bar-chart-outline" title={t('empty')} message={t('emptyHint')} action={add} />}
      />
      {adding && <ReportSheet onSaved={onOpen} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
