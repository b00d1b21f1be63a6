import Ionicons from '@expo/vector-icons/Ionicons';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { IconName } from '@/common/components';
import type { MenuEntry } from '@/common/navigation';
import type { Placement, ScreenEntry } from '@/common/navigation/feature';
import { commonStrings } from '@/i18n/en/common';
import { sectionOf } from './routes';

const SIDEBAR_PLACEMENTS: Placement[] = ['top', 'work', 'oversight', 'footer'];

export const sidebarEntries = (menu: MenuEntry[]) =>
  menu.filter(({ placement }) => SIDEBAR_PLACEMENTS.includes(placement));

export const entriesUnderMore = (menu: MenuEntry[]) => sidebarEntries(menu).filter(({ tab }) => !tab);

export function tabEntries(menu: MenuEntry[]): MenuEntry[] {
  const more: MenuEntry = {
    screen: 'More',
    label: commonStrings.t('frame.more'),
    icon: 'ellipsis-horizontal-circle-outline',
    placement: 'footer',
    order: Infinity,
  };
  return [...menu.filter(({ tab }) => tab), more];
}

/** The entry for the current screen, or for its nearest parent that has one. */
export function activeEntry(
  entries: MenuEntry[],
  current: string | undefined,
  screens: ScreenEntry[],
): MenuEntry | undefined {
  return sectionOf(current, screens).flatMap((name) => entries.filter(({ screen }) => screen === name))[0];
}

const isIconName = (name: string): name is IconName => name in Ionicons.glyphMap;

export function iconFor({ icon }: MenuEntry, active: boolean): IconName {
  const filled = icon.replace('-outline', '');
  return active && isIconName(filled) ? filled : icon;
}

/** An entry reopens its screen as it was left. Pressing the active one returns the screen to its start. */
export function useOpenEntry({ screen }: MenuEntry, active: boolean): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(CommonActions.navigate(screen, undefined, { merge: !active, pop: true }));
}
