import { CommonActions } from '@react-navigation/native';
import { useAppNavigation, type MenuEntry } from '@/common/navigation';
import { Card } from './Card';
import { ListItem } from './ListItem';

/** A card of menu entries, such as those of `useMenu('settings')`. */
export function MenuList({ entries }: { entries: MenuEntry[] }) {
  if (entries.length === 0) return null;
  return (
    <Card flush>
      {entries.map((entry) => (
        <MenuLine key={entry.screen} entry={entry} />
      ))}
    </Card>
  );
}

const useNoBadge = () => undefined;

export function useMenuBadge({ useBadge = useNoBadge, badgeStopsAt = Infinity }: MenuEntry) {
  const count = useBadge();
  if (!count) return undefined;
  return { count, text: count < badgeStopsAt ? count.toLocaleString() : `${badgeStopsAt - 1}+` };
}

function MenuLine({ entry }: { entry: MenuEntry }) {
  const navigation = useAppNavigation();
  const badge = useMenuBadge(entry);
  return (
    <ListItem
      icon={entry.icon}
      title={entry.label}
      subtitle={entry.description}
      value={badge?.text}
      testID={`menu-${entry.screen}`}
      onPress={() => navigation.dispatch(CommonActions.navigate(entry.screen))}
    />
  );
}
