export { WidgetCard } from './components/WidgetCard';
export { WidgetTile } from './components/WidgetTile';
