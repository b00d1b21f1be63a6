export type { Feature, MenuEntry, ScreenName, StatusItemProps, Widget } from './feature';
export { useAppNavigation, useParams } from './hooks';
export { useMenu, useRegistry } from './registry';
