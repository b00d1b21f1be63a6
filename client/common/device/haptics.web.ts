export function tapHaptic(): void {
  // Browsers offer only a coarse vibration, which feels like an alert.
}
