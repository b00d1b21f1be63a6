import type { Reading } from '../../platform/change';
import { knownLocations, knownModels } from '../lookup';

const MOST_SUGGESTIONS = 600;

/** Whole lists, so that a device can keep them and suggest without a connection. */
export async function listSuggestions(reading: Reading) {
  const [models, locations] = await Promise.all([knownModels(reading), knownLocations(reading)]);
  return { models: models.slice(0, MOST_SUGGESTIONS), locations: locations.slice(0, MOST_SUGGESTIONS) };
}
