export { accountOf } from './accounts';
export { answerApi, refusal } from './api';
export { pressHardwareKey } from './hardwareKeys';
export { nativeError } from './nativeError';
export { killApp, renderScreen } from './render';
export { setWindow, windows } from './window';
