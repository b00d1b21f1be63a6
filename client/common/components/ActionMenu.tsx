import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/common/theme';
import { commonStrings } from '@/i18n/en/common';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { OptionLine, type OptionLook } from './OptionLine';
import { closeAtOnce } from './platform';
import { Sheet } from './Sheet';

export type Action = OptionLook & { onPress: () => unknown; danger?: boolean };

/** `false` stands for an action that the user may not take, so that a list can read `[mayEdit && {…}]`. */
type Actions = readonly (Action | false | null | undefined)[];

type ActionSheetProps = { title?: string; actions: Actions; visible?: boolean; onClose: () => void };

export function ActionSheet({ title = commonStrings.t('moreActions'), actions, visible, onClose }: ActionSheetProps) {
  const styles = useStyles();
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View role="menu" aria-label={title} style={styles.menu}>
        {actions.map(
          (action) =>
            action && (
              <OptionLine
                key={action.label}
                role="menuitem"
                option={action}
                danger={action.danger}
                onPress={() => {
                  closeAtOnce(onClose);
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

type ActionMenuProps = { actions: Actions; label?: string; icon?: IconName; testID?: string };

/** The "…" button with its sheet. It draws nothing when there is no action. */
export function ActionMenu({
  actions,
  label = commonStrings.t('moreActions'),
  icon = 'ellipsis-horizontal',
  testID,
}: ActionMenuProps) {
  const [open, setOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon={icon} label={label} aria-expanded={open} testID={testID} onPress={() => setOpen(true)} />
      <ActionSheet visible={open} title={label} actions={actions} onClose={() => setOpen(false)} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ menu: { marginHorizontal: -space.sm } }));
