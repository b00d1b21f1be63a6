import { useEffect, useState } from 'react';

const fragment = () => window.location.hash.slice(1);

export function useLinkToken(): string {
  const [token, setToken] = useState(fragment);
  // A newer link pasted into the same tab differs only in its fragment, so the page does not load again.
  useEffect(() => {
    const follow = ({ newURL }: HashChangeEvent) => setToken((held) => new URL(newURL).hash.slice(1) || held);
    window.addEventListener('hashchange', follow);
    return () => window.removeEventListener('hashchange', follow);
  }, []);
  return token;
}
