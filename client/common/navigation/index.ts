export type { AdminGroup, Feature, MenuEntry, ScreenName, StatusItemProps, Widget } from './feature';
export { useAppNavigation, useOpenRecord, useParams, useShow } from './hooks';
export { useMenu, useRegistry } from './registry';
