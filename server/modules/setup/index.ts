export { setupModule } from './module';
export { foundWorkspace, issueSetupToken } from './service';
