export { knownLocations, knownModels } from './commonValues';
export { lookupModule } from './module';
export { searchPeople } from './search';
