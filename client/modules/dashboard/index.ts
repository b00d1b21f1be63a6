export { WidgetCard } from './components/WidgetCard';
export { WidgetFailure } from './components/WidgetFailure';
export { WidgetFrame } from './components/WidgetFrame';
export { WidgetTile } from './components/WidgetTile';
