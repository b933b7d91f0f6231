export { scheduler as signalScheduler } from './scheduler';
