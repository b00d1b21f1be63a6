import { useEffect, useState } from 'react';
import { useAppNavigation } from '@/common/navigation';

/** The address that the page opened at. The code then leaves the address bar and the history. */
export function useCallbackLink(): string {
  const navigation = useAppNavigation<'SignOnCallback'>();
  const [link] = useState(() => location.href);
  useEffect(() => {
    history.replaceState(history.state, '', location.pathname);
    // The navigator would write its params back into the address.
    navigation.replaceParams({});
  }, [navigation]);
  return link;
}
