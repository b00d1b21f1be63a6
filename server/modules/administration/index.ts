export { administrationModule } from './module';
