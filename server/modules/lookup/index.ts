export { knownLocations, knownModels } from './commonValues';
export { searchPeople } from './search';
