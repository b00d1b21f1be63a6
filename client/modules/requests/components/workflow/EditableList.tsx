import { type ReactNode, useState } from 'react';
import { Button, IconButton, type IconName, Inline, ListItem, Stack, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { setupStrings } from '@/i18n/en/requests.setup';

/** What the sheet for one item is given. A new item has neither `item` nor `removal`. */
export interface ItemSheetProps<Item> {
  item?: Item;
  removal?: { title: string; remove: () => Promise<void> };
  onKeep: (item: Item) => void;
  onClose: () => void;
}

interface EditableListProps<Item> {
  items: Item[];
  most: number;
  addLabel: string;
  error?: string;
  reorders?: boolean;
  describe: (item: Item) => { title: string; subtitle: string; icon: IconName };
  sheet: (props: ItemSheetProps<Item>) => ReactNode;
  onChange: (items: Item[]) => void;
}

/** A list inside a form, whose items are edited in a sheet and saved with the form. */
export function EditableList<Item>({
  items,
  most,
  addLabel,
  error,
  reorders,
  describe,
  sheet,
  onChange,
}: EditableListProps<Item>) {
  const { t } = useTranslation(setupStrings);
  const styles = useStyles();
  const [open, setOpen] = useState<number>();
  const splice = (at: number, count: number, ...added: Item[]) =>
    onChange([...items.slice(0, at), ...added, ...items.slice(at + count)]);
  const moveUp = (at: number) => splice(at - 1, 2, ...items.slice(at - 1, at + 1).reverse());

  function sheetAt(at: number) {
    const item = items[at];
    const onClose = () => setOpen(undefined);
    return sheet({
      item,
      removal: item && {
        title: t('removeTitle', { name: describe(item).title }),
        remove: () => Promise.resolve(splice(at, 1)),
      },
      onKeep(kept) {
        splice(at, 1, kept);
        onClose();
      },
      onClose,
    });
  }

  return (
    <Stack gap="xs">
      {items.map(describe).map((look, at) => (
        <Inline key={at} gap="xs">
          <ListItem {...look} trailing={reorders ? false : undefined} style={styles.item} onPress={() => setOpen(at)} />
          {reorders && at > 0 && (
            <IconButton
              icon="arrow-up"
              color="secondary"
              label={t('moveUp', { name: look.title })}
              onPress={() => moveUp(at)}
            />
          )}
        </Inline>
      ))}
      {error ? (
        <Text role="alert" variant="labelSmall" color="danger">
          {error}
        </Text>
      ) : null}
      {items.length < most && (
        <Button compact variant="tinted" icon="add" label={addLabel} onPress={() => setOpen(items.length)} />
      )}
      {open !== undefined && sheetAt(open)}
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ item: { flex: 1, paddingHorizontal: 0 } }));
