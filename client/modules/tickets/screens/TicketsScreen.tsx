import { useIsFocused } from '@react-navigation/native';
import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { EmptyState, Pane, toast } from '@/common/components';
import { useBackPress } from '@/common/components/platform';
import { tapHaptic } from '@/common/device/haptics';
import { useAppNavigation, useShow } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useLayout } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { BulkResults } from '../components/bulk/BulkResults';
import { KeysSheet } from '../components/KeysSheet';
import { ListPane, type ListHandle } from '../components/list/ListPane';
import { DrawerBar } from '../components/panes/DrawerBar';
import { OpenTicket, type PaneHandle } from '../components/panes/OpenTicket';
import { PaneLayout } from '../components/panes/PaneLayout';
import { useListView } from '../hooks/list/useListView';
import { usePanes } from '../hooks/panes/usePanes';
import { usePrefetchTicket } from '../hooks/panes/usePrefetchTicket';
import { useListKeys } from '../hooks/useListKeys';
import { BLANK_VIEW, paramsOf, type ListView } from '../services/list/listView';
import { createRowStore, MOST_MARKED, rowOf, toggleMark, UNMARKED } from '../services/list/rowState';

export function TicketsScreen() {
  const { t } = useTranslation(ticketStrings);
  const navigation = useAppNavigation<'Tickets'>();
  const show = useShow<'Tickets'>();
  const layout = useLayout();
  const works = useAllows(WORKS_TICKETS);
  const view = useListView();
  const [store] = useState(createRowStore);
  const panes = usePanes(view, store);
  const { openId, pinnedId, asTable } = panes;
  const list = useRef<ListHandle>(null);
  const openPane = useRef<PaneHandle>(null);
  const pinnedPane = useRef<PaneHandle>(null);
  const [listShown, setListShown] = useState(false);
  const [keysShown, setKeysShown] = useState(false);
  const slides = layout.panes === 2 && Boolean(pinnedId && openId);

  const prefetch = usePrefetchTicket(store);
  const approach = useLatestCallback((id?: string, pressing?: boolean) => {
    if (id === openId || id === pinnedId) return;
    prefetch(rowOf(store, id));
    if (pressing) prefetch.flush();
  });
  const prefetchNext = useLatestCallback(() => approach(panes.neighbour(1)));
  const loaded = useStore(store, ({ rows }) => Boolean(rows));
  useEffect(prefetchNext, [prefetchNext, openId, loaded]);
  useEffect(() => {
    if (!asTable) return;
    return store.subscribe(({ cursorId }, before) => cursorId !== before.cursorId && approach(cursorId));
  }, [store, asTable, approach]);
  useEffect(() => store.setState(UNMARKED), [store, view]);
  const inFront = useIsFocused();
  useEffect(() => store.setState({ order: undefined }), [store, view, inFront]);

  const mark = useLatestCallback((id: string) => {
    if (toggleMark(store, id)) tapHaptic();
    else toast.info(t('bulk.limit', { count: MOST_MARKED }));
  });
  const press = useLatestCallback((id: string) => {
    if (store.getState().marked) return mark(id);
    if (!layout.wide) return navigation.navigate('Ticket', { id });
    setListShown(false);
    if (id === openId) openPane.current?.takeFocus();
    panes.open(id);
  });
  const create = useLatestCallback(() => navigation.navigate('NewTicket', { queueId: view.queueId }));
  const showView = useLatestCallback((next: ListView) => {
    const params = { ...BLANK_VIEW, ...paramsOf(next) };
    // A search is one step for Back, however it is typed.
    if (view.q && next.q && isEqual({ ...next, q: view.q }, view)) navigation.setParams(params);
    else show(params);
  });
  const showKeys = useLatestCallback(() => setKeysShown(true));
  const atCursor = (action: (id: string) => void) => () => {
    const id = panes.current() ?? panes.neighbour(1);
    if (id) action(id);
  };

  const leave = () => {
    if (store.getState().marked) store.setState(UNMARKED);
    else if (slides && listShown) setListShown(false);
    else if (openId && (!layout.wide || panes.hasTable)) panes.close();
    else return false;
    return true;
  };

  useBackPress(leave);
  useListKeys({
    panes,
    store,
    openPane,
    pinnedPane,
    actions: {
      create,
      open: atCursor(press),
      help: showKeys,
      queue: () => list.current?.chooseQueue(),
      search() {
        setListShown(slides);
        list.current?.search();
      },
      mark:
        works &&
        atCursor((id) => {
          setListShown(slides);
          mark(id);
        }),
      leave,
    },
  });

  const bar = <DrawerBar view={view} shown={listShown} onToggle={() => setListShown(!listShown)} onStep={panes.step} />;
  const placeholder = layout.wide && !asTable && !(pinnedId && layout.panes === 2) && (
    <Pane>
      <EmptyState
        icon="ticket-outline"
        title={t('panes.choose')}
        message={t('panes.chooseHint')}
        action={{ label: t('keys.title'), icon: 'keypad-outline', onPress: showKeys }}
      />
    </Pane>
  );
  return (
    <>
      <PaneLayout
        drawer={slides ? { bar, shown: listShown, onClose: () => setListShown(false) } : undefined}
        list={
          <ListPane
            ref={list}
            {...{ view, store, pinnedId, asTable }}
            onPress={press}
            onMark={works ? mark : undefined}
            onApproach={approach}
            onView={showView}
            onCreate={create}
            onShowKeys={showKeys}
          />
        }
        open={openId ? <OpenTicket ref={openPane} name="open" id={openId} store={store} panes={panes} /> : placeholder}
        pinned={pinnedId && <OpenTicket ref={pinnedPane} name="pinned" id={pinnedId} store={store} panes={panes} />}
      />
      <BulkResults />
      {keysShown && <KeysSheet onClose={() => setKeysShown(false)} />}
    </>
  );
}
