import { union } from 'es-toolkit';
import type { Reading } from '../../platform/change';
import { knownLocations, knownModels } from '../lookup';
import { listSchools } from '../schools';

const MOST_SUGGESTIONS = 600;

/** Whole lists, so that a device can keep them and suggest without a connection. */
export async function listSuggestions(reading: Reading) {
  const [models, rooms] = await Promise.all([knownModels(reading), knownLocations(reading)]);
  const schools = (await listSchools(reading.db, reading.actor.workspaceId)).filter(({ retired }) => !retired);
  // A transfer that names a school moves the person there.
  const locations = union(
    rooms.slice(0, MOST_SUGGESTIONS),
    schools.map(({ name }) => name),
  );
  return { models: models.slice(0, MOST_SUGGESTIONS), locations };
}
