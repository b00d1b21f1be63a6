import { EDITS_REPORTS } from '@schooldesk/contract/reports/rules';
import { useState } from 'react';
import { EmptyState, PagedList, Row, Screen, SplitView, Stack, Text } from '@/common/components';
import { useOpenRecord } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { reportStrings } from '@/i18n/en/reports';
import { ReportDetail } from '../components/ReportDetail';
import { ReportSheet } from '../components/ReportSheet';
import { useReports } from '../services/api';
import { summaryOf } from '../services/summary';

export function ReportsScreen() {
  const { t } = useTranslation(reportStrings);
  const { selectedId, open, close, onBack } = useOpenRecord('Report');
  return (
    <SplitView
      list={<ReportList selectedId={selectedId} onOpen={open} />}
      detail={selectedId && <ReportDetail key={selectedId} id={selectedId} onBack={onBack} onDeleted={close} />}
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
