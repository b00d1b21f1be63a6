export function chordOf({ nativeEvent: event }: { nativeEvent: KeyboardEvent }) {
  if (event.isComposing) return undefined;
  if (event.key === 'Escape') return 'leave';
  if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return undefined;
  return event.shiftKey ? 'sendAndResolve' : 'send';
}
