import { startCluster } from './cluster.js';

export default async function provideCluster(project) {
  const cluster = await startCluster();
  project.provide('databaseUrl', cluster.url);
  return cluster.stop;
}
