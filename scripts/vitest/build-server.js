import { buildServerIfStale } from '../build/index.js';

/** The tests of commands run the built program, which starts several times faster than its source. */
export default async function buildTheServer(project) {
  await buildServerIfStale();
  project.onTestsRerun(buildServerIfStale);
}
