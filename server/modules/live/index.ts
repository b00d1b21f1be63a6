export { liveModule } from './module';
