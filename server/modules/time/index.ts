export { timeModule } from './module';
export { logTime } from './service';
