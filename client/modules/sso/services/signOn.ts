import type { SsoStart } from '@schooldesk/contract/sso/schemas';
import { mapValues } from 'es-toolkit/object/mapValues';
import { attempt, attemptAsync } from 'es-toolkit/util';
import { api, ApiError } from '@/common/api/client';
import { chooseWorkspace, sessionOptions, useSession } from '@/common/session/store';
import { deviceStore } from '@/common/storage/deviceStore';
import { ssoStartupStrings } from '@/i18n/en/sso.startup';
import { hasHadSignIn, isSharedDevice } from '@/modules/auth/services/device';
import { type SignInTarget, enterWith } from '@/modules/auth/services/signIn';
import { fetchHints, fetchWorkspace } from '@/modules/workspaces/services/config';
import { flowStore, passOn, returnAddress, visitProvider } from './browser';
import { isCancellation, isPortalLaunch, readCallback } from './callback';

/** Set once someone has signed in at the provider from here. Nothing tells the app when that ends. */
const PROVIDER_USED_KEY = 'schooldesk/signOnAskAgain';
/** The server may have four requests to make of the provider. */
export const TIMEOUT_MS = 40_000;

/** `away`: the page is being replaced. */
export type Outcome = 'entered' | 'cancelled' | 'away';

type Entry = SignInTarget & { launched?: boolean; chooseAccount?: boolean };
type Flow = Entry & Omit<SsoStart, 'url'>;

const mismatch = () => new ApiError({ status: 400, code: 'sso_failed', detail: ssoStartupStrings.t('failed') });

/** The provider would not ask who is there, on a device where its account chooser will do. */
export class ProviderDidNotAsk extends ApiError {}

export const wasProviderUsed = async () => (await deviceStore.get(PROVIDER_USED_KEY)) !== null;
const noteProviderUsed = () => attemptAsync(() => deviceStore.set(PROVIDER_USED_KEY, 'true'));

/** However the last session here ended, the provider's own may live on, and would let the next person into it. */
const mayBeSomeoneElse = async () =>
  !useSession.getState().user && ((await wasProviderUsed()) || (await hasHadSignIn()));

export async function startSignOn(entry: Entry): Promise<Outcome> {
  const { address, sharedDevice, chooseAccount = false } = entry;
  const askAgain = sharedDevice || (!chooseAccount && (await mayBeSomeoneElse()));
  const query = { address, returnTo: returnAddress(), ...mapValues({ sharedDevice, askAgain, chooseAccount }, String) };
  const { url, ...secrets } = await api('GET /auth/sso/start', { address, query, quiet: true });
  await flowStore.write(JSON.stringify({ ...entry, ...secrets } satisfies Flow));
  // Forces a fresh login next time. Otherwise the next person could untick "shared device" and be signed in as this
  // user.
  if (sharedDevice) await noteProviderUsed();
  // The flow stays stored after a dismissal, which Android can report just before it delivers the link.
  const visit = await visitProvider(url, sharedDevice);
  return typeof visit === 'string' ? visit : followCallback(visit.link);
}

async function addressOfThisHost(): Promise<string | undefined> {
  const hints = await fetchHints(new AbortController().signal);
  return hints?.hostIsWorkspace ? hints.host : undefined;
}

/** A code that this app did not ask for could be anyone's, so it is dropped and a flow of our own begins. */
async function launch(named: string | null): Promise<Outcome> {
  const { workspace: chosen, user } = useSession.getState();
  const address = named ?? chosen?.address ?? (await addressOfThisHost());
  // Anyone can send such a link, so it does not move a signed-in user to another workspace.
  if (!address || (user && address !== chosen?.address)) return 'cancelled';
  if (!chosen) await chooseWorkspace(await fetchWorkspace(address));
  return startSignOn({ address, sharedDevice: await isSharedDevice(), launched: true });
}

async function complete(link: string): Promise<Outcome> {
  const { result, inFragment } = readCallback(link);
  const stored = await flowStore.read();
  const [, flow] = attempt(() => JSON.parse(stored ?? 'null') as Flow | null);
  if (isPortalLaunch(result)) {
    if (!(flow?.launched && result.has('code'))) return launch(result.get('workspace'));
    // Without this check, a provider that drops `state` would cause an endless redirect loop.
    await flowStore.clear();
    throw mismatch();
  }
  if (result.toString() === '') return 'cancelled';
  if (!flow && inFragment && passOn(result)) return 'away';
  if (!flow || flow.state !== result.get('state')) throw mismatch();
  await flowStore.clear();
  if (isCancellation(result)) return 'cancelled';

  await noteProviderUsed();
  const { address, nonce, verifier, sharedDevice } = flow;
  const body = { ...sessionOptions, address, nonce, verifier, result: result.toString() };
  const grant = await api('POST /auth/sso/callback', { address, body, quiet: true, timeoutMs: TIMEOUT_MS }).catch(
    async (error: unknown) => {
      const unasked = error instanceof ApiError && error.code === 'sso_not_asked';
      throw unasked && !sharedDevice && !(await isSharedDevice()) ? new ProviderDidNotAsk(error) : error;
    },
  );
  await enterWith(grant);
  return 'entered';
}

let latest: { link: string; outcome: Promise<Outcome> } | undefined;

/** Android gives a result both to the browser session and to the link handler. They share one completion. */
export function followCallback(link: string): Promise<Outcome> {
  if (isPortalLaunch(readCallback(link).result)) return complete(link);
  if (latest?.link !== link) latest = { link, outcome: complete(link) };
  return latest.outcome;
}
