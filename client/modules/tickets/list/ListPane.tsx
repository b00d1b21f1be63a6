import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { AddButton, Banner, Button, ChipRow, IconButton, Inline, Picker, Screen } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAllows } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { t as common } from '@/i18n/en/common';
import { t } from '@/i18n/en/tickets';
import { useRefresh } from '@/sync';
import { BulkActions } from '../bulk/BulkActions';
import { Filters } from './Filters';
import { ListMenu } from './ListMenu';
import { readView, type ListView } from './listView';
import { NoTickets } from './NoTickets';
import { MOST_MARKED, type RowStore } from './rowState';
import { useSources } from './sources';
import { TicketList } from './TicketList';
import type { RowHandlers } from './TicketRow';
import { TicketSearch } from './TicketSearch';
import type { TicketRows } from './useTicketRows';

export type ListHandle = { search: () => void; chooseQueue: () => void };

type ListPaneProps = {
  view: ListView;
  tickets: TicketRows;
  store: RowStore;
  pinnedId?: string;
  handlers: RowHandlers;
  onView: (view: ListView) => void;
  onCreate: () => void;
  onShowKeys: () => void;
  ref: Ref<ListHandle>;
};

export function ListPane({
  view,
  tickets,
  store,
  pinnedId,
  handlers,
  onView,
  onCreate,
  onShowKeys,
  ref,
}: ListPaneProps) {
  const styles = useStyles();
  const { split } = useLayout();
  const refresh = useRefresh();
  const works = useAllows(WORKS_TICKETS);
  const marked = useStore(store, (state) => state.marked);
  const { sources, current } = useSources(view);
  const field = useRef<TextInput>(null);
  const [choosing, setChoosing] = useState(false);
  const [searchOpened, setSearchOpened] = useState(false);
  const searching = split || searchOpened || Boolean(view.q);
  const { rows = [], query } = tickets;

  const change = useLatestCallback((changed: Partial<ListView>) => onView({ ...view, ...changed }));
  const search = useLatestCallback((q: string) => change({ q: q || undefined }));
  const openSearch = () => (field.current ? field.current.focus() : setSearchOpened(true));
  const closeSearch = () => {
    setSearchOpened(false);
    search('');
  };
  const mark = (ids?: string[]) => store.setState({ marked: ids && new Set(ids.slice(0, MOST_MARKED)) });
  useImperativeHandle(ref, () => ({ search: openSearch, chooseQueue: () => setChoosing(true) }));

  const chosen = marked && rows.filter(({ id }) => marked.has(id));
  const createLabel = t(works ? 'create.title' : 'create.report');
  const actions = chosen ? (
    <>
      <Button compact variant="text" label={t('bulk.all')} onPress={() => mark(rows.map(({ id }) => id))} />
      <IconButton icon="close" label={t('bulk.stop')} onPress={() => mark()} />
    </>
  ) : (
    <>
      {!split && (
        <IconButton
          icon={searching ? 'close' : 'search-outline'}
          label={t(searching ? 'search.close' : 'search.label')}
          onPress={searching ? closeSearch : openSearch}
        />
      )}
      <ListMenu onSelect={works && rows.length > 0 && (() => mark([]))} onShowKeys={onShowKeys} />
      {split && (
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
    <>
      {searching && <TicketSearch ref={field} q={view.q ?? ''} autoFocus={searchOpened} onSearch={search} />}
      {/* A mouse cannot swipe, so beside a ticket the chips wrap. */}
      {split ? (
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
      {query.isRefetchError && rows.length > 0 && (
        <Banner
          tone="red"
          message={errorMessage(query.error)}
          action={{ label: common('tryAgain'), onPress: () => refresh('tickets') }}
        />
      )}
    </>
  );

  return (
    <Screen
      title={chosen ? t('bulk.count', { count: chosen.length }) : (current?.label ?? t('title'))}
      onTitlePress={chosen ? undefined : () => setChoosing(true)}
      scroll={false}
      actions={actions}
      toolbar={toolbar}
      floating={!split && !chosen && <AddButton label={createLabel} onPress={onCreate} />}
      footer={chosen && <BulkActions tickets={chosen} onDone={() => mark()} />}
    >
      <TicketList
        key={JSON.stringify(view)}
        empty={<NoTickets view={view} onChange={onView} onCreate={onCreate} />}
        {...{ store, pinnedId, ...tickets, ...handlers }}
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
}

const useStyles = makeStyles(() => ({ chips: { rowGap: 0 } }));
