export { addLicense } from './service';
