export { auditModule } from './module';
export { audit } from './service';
