export { importsModule } from './module';
export { runInThisProcess } from './runInBackground';
