import type { InboxItem } from '@schooldesk/contract/notifications/schemas';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useOpenItem } from './useOpenItem';

/** Opens the item that the address names, once the inbox has it. Another account's is never there. */
export function useTappedItem(items: readonly InboxItem[]): void {
  const navigation = useAppNavigation();
  const openItem = useOpenItem();
  const wanted = useParams<'Notifications'>()?.open;
  const item = wanted ? items.find(({ id, burst }) => id === wanted || burst?.ids.includes(wanted)) : undefined;
  const open = useEffectEvent((tapped: InboxItem) => {
    navigation.setParams({ open: undefined });
    openItem(tapped);
  });
  useEffect(() => {
    if (item) open(item);
  }, [item]);
}
