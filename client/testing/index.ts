export { accountOf } from './accounts';
export { pressHardwareKey } from './hardwareKeys';
export { renderScreen } from './render';
export { setWindow, windows } from './window';
