import { useKeyDown } from '@/common/keyboard/keys';

type PickerKeys<Item> = {
  matches: Item[];
  highlight: number;
  query: string;
  moveTo: (index: number) => void;
  pick: (item: Item) => void;
  search: (query: string) => void;
};

/** Arrows move, Enter picks, a shortcut picks its option, and any other character starts a search. */
export function usePickerKeys<Item extends { shortcut?: string }>({
  matches,
  highlight,
  query,
  moveTo,
  pick,
  search,
}: PickerKeys<Item>): void {
  useKeyDown((key, typing) => {
    const chosen =
      key === 'Enter' ? matches[highlight] : query ? undefined : matches.find(({ shortcut }) => shortcut === key);
    if (chosen) pick(chosen);
    else if (key === 'ArrowDown') moveTo(Math.min(highlight + 1, matches.length - 1));
    else if (key === 'ArrowUp') moveTo(Math.max(highlight - 1, 0));
    else if (!typing && key.length === 1 && key !== ' ') search(query + key);
    else return false;
    return true;
  });
}
