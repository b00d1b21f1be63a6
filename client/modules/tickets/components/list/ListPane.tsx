import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { TicketSort } from '@schooldesk/contract/tickets/views';
import { memo, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { type TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AddButton, Button, ChipRow, IconButton, Inline, Picker, Screen } from '@/common/components';
import { useAllows } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { HeldMailNotice } from '@/modules/heldMail/components/HeldMailNotice';
import { useRefresh } from '@/sync';
import type { RowHandlers } from '../../hooks/list/useRow';
import { useSources } from '../../hooks/list/useSources';
import { readView, type ListView } from '../../services/list/listView';
import { UNMARKED, type RowStore } from '../../services/list/rowState';
import { BulkActions } from '../bulk/BulkActions';
import { Filters } from './Filters';
import { ListMenu } from './ListMenu';
import { NoTickets } from './NoTickets';
import { TicketList } from './TicketList';
import { TicketSearch } from './TicketSearch';

export type ListHandle = { search: () => void; chooseQueue: () => void };

type ListPaneProps = RowHandlers & {
  view: ListView;
  store: RowStore;
  pinnedId?: string;
  asTable: boolean;
  onView: (view: ListView) => void;
  onCreate: () => void;
  onShowKeys: () => void;
  ref: Ref<ListHandle>;
};

export const ListPane = memo(function ListPane(props: ListPaneProps) {
  const { t } = useTranslation(ticketStrings);
  const { view, store, pinnedId, asTable, onView, onCreate, onShowKeys, ref, ...handlers } = props;
  const styles = useStyles();
  const { wide } = useLayout();
  const works = useAllows(WORKS_TICKETS);
  const hasRows = useStore(store, ({ rows }) => Boolean(rows?.length));
  const refresh = useRefresh();
  const markingAll = useStore(store, (state) => state.markingAll);
  const chosen = useStore(
    store,
    useShallow(({ rows = [], marked }) => marked && rows.filter(({ id }) => marked.has(id))),
  );
  const { sources, current } = useSources(view);
  const field = useRef<TextInput>(null);
  const [choosing, setChoosing] = useState(false);
  const [searchOpened, setSearchOpened] = useState(false);
  const searching = wide || searchOpened || Boolean(view.q);

  const change = useLatestCallback((changed: Partial<ListView>) => onView({ ...view, ...changed }));
  const search = useLatestCallback((q: string) => change({ q: q || undefined }));
  const sortBy = useLatestCallback((sort: TicketSort) => change({ sort }));
  const openSearch = () => (field.current ? field.current.focus() : setSearchOpened(true));
  const closeSearch = () => {
    setSearchOpened(false);
    search('');
  };
  const stopMarking = () => store.setState(UNMARKED);
  const sortAfresh = () => {
    store.setState({ order: undefined });
    void refresh();
  };
  useImperativeHandle(ref, () => ({ search: openSearch, chooseQueue: () => setChoosing(true) }));

  const createLabel = t(works ? 'create.title' : 'create.report');
  const actions = chosen ? (
    <>
      <Button
        compact
        variant="text"
        label={t('bulk.all')}
        busy={markingAll}
        onPress={() => store.setState({ markingAll: true })}
      />
      <IconButton icon="close" label={t('bulk.stop')} onPress={stopMarking} />
    </>
  ) : (
    <>
      {!wide && (
        <IconButton
          icon={searching ? 'close' : 'search-outline'}
          label={t(searching ? 'search.close' : 'search.label')}
          onPress={searching ? closeSearch : openSearch}
        />
      )}
      <ListMenu
        exportable={works && hasRows && view}
        onSelect={works && hasRows && (() => store.setState({ marked: new Set() }))}
        onRefresh={sortAfresh}
        onShowKeys={onShowKeys}
      />
      {wide && (
        <Button
          compact
          icon="add"
          label={t(works ? 'create.short' : 'create.reportShort')}
          aria-label={createLabel}
          onPress={onCreate}
        />
      )}
    </>
  );
  const filters = <Filters view={view} onChange={change} />;
  const searchesPart = works && Boolean(view.q) && view.view !== 'all';
  const toolbar = (
    <View style={asTable ? styles.toolbarLine : styles.toolbar}>
      {searching && (
        <View style={asTable && styles.search}>
          <TicketSearch ref={field} q={view.q ?? ''} autoFocus={searchOpened} onSearch={search} />
        </View>
      )}
      {/* A mouse cannot swipe, so beside a ticket the chips wrap. */}
      {wide ? (
        <Inline wrap style={styles.chips}>
          {filters}
        </Inline>
      ) : (
        <ChipRow bleed>{filters}</ChipRow>
      )}
      {searchesPart && (
        <Button
          compact
          variant="tinted"
          label={t('search.everywhere')}
          onPress={() => onView(readView({ view: 'all', q: view.q }))}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={chosen ? t('bulk.count', { count: chosen.length }) : (current?.label ?? t('title'))}
      onTitlePress={chosen ? undefined : () => setChoosing(true)}
      scroll={false}
      actions={actions}
      toolbar={
        <>
          <HeldMailNotice />
          {toolbar}
        </>
      }
      floating={!wide && !chosen && <AddButton label={createLabel} onPress={onCreate} />}
      footer={
        chosen && (
          <View style={styles.bulk}>
            <BulkActions tickets={chosen} onDone={stopMarking} />
          </View>
        )
      }
    >
      <TicketList
        empty={<NoTickets view={view} onChange={onView} onCreate={onCreate} />}
        onSort={sortBy}
        {...{ view, store, pinnedId, asTable, ...handlers }}
      />
      <Picker
        visible={choosing}
        title={t('view.choose')}
        options={sources}
        value={current?.value}
        onChange={(value) =>
          onView(readView({ ...sources.find((each) => each.value === value)?.params, sort: view.sort }))
        }
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
});

const useStyles = makeStyles(({ space, size }) => ({
  toolbar: { gap: space.xs },
  toolbarLine: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingBottom: space.xs },
  search: { width: 240 },
  chips: { flexShrink: 1, rowGap: 0 },
  bulk: { alignSelf: 'center', width: '100%', maxWidth: size.dialog },
}));
