export { licensesModule } from './module';
export { addLicense } from './service';
