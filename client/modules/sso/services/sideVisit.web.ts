import { ApiError } from '@/common/api/client';
import { ssoStrings } from '@/i18n/en/sso';

// A provider's opener policy cuts its window off from this one, and a channel still reaches across.
const CHANNEL = 'schooldesk/signOnResult';

export function onResult(listener: (link: string) => void): () => void {
  const channel = new BroadcastChannel(CHANNEL);
  channel.onmessage = ({ data }: MessageEvent<string>) => listener(data);
  return () => channel.close();
}

export const sendResult = (link: string): void => new BroadcastChannel(CHANNEL).postMessage(link);

/** The window opens before its address is known, since browsers allow one only during the press. */
export async function visitBeside(url: Promise<string>): Promise<void> {
  const side = window.open('', '_blank', 'popup,width=520,height=700');
  try {
    const address = await url;
    if (!side) throw new ApiError({ status: 400, code: 'window_blocked', detail: ssoStrings.t('windowBlocked') });
    side.opener = null;
    side.location.replace(address);
  } catch (error) {
    side?.close();
    throw error;
  }
}

export const leaveResultScreen = (): void => window.close();
