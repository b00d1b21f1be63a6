import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useOnline } from '@/common/api/connection';
import { useUnsentCount } from '@/sync';
import { useNewRelease } from '../services/release';

const UPDATE_CHECK_MS = 60 * 60_000;

/** Pages served over plain HTTP have neither. */
const { serviceWorker, storage }: Partial<Navigator> = navigator;

/** Lets the web app start offline. A new release never reloads the page by itself, as someone may be typing. */
export function InstalledApp() {
  const online = useOnline();
  const holdsWork = useUnsentCount() > 0 && !online;

  useEffect(() => {
    if (__DEV__ || !serviceWorker || !online) return;
    let controlled = serviceWorker.controller !== null;
    const noteTakeOver = () => {
      if (controlled) useNewRelease.setState({ reload: () => window.location.reload() });
      controlled = true;
    };
    serviceWorker.addEventListener('controllerchange', noteTakeOver);
    const registration = serviceWorker.register('/sw.js');
    registration.catch(noop);
    const timer = setInterval(() => void registration.then((worker) => worker.update()).catch(noop), UPDATE_CHECK_MS);
    return () => {
      clearInterval(timer);
      serviceWorker.removeEventListener('controllerchange', noteTakeOver);
    };
  }, [online]);

  // Asks the browser not to evict the site's data. Some browsers put that to the user, so it waits until it matters.
  useEffect(() => {
    if (holdsWork) storage?.persist().catch(noop);
  }, [holdsWork]);

  return null;
}
