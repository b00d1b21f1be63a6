import { parseWorkspaceAddress } from '@schooldesk/contract/workspaces/address';
import { api } from '@/common/api/client';
import { serverUrlFor } from '@/common/api/serverUrl';

/** The host that served the page or that the build names. A phone app without one knows no server yet. */
export const ownHost = () => parseWorkspaceAddress(serverUrlFor(''));

export const fetchWorkspace = (address: string, signal?: AbortSignal) =>
  api('GET /workspace-config', { address, query: { address }, signal });

export async function fetchHints(signal: AbortSignal) {
  const host = ownHost();
  return host
    ? { host, ...(await api('GET /workspace-hints', { address: host, query: { host }, signal })) }
    : undefined;
}
