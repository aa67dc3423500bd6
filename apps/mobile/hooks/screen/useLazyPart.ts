import { useEffect } from 'react';
import { observable, type Observable } from '@/utils/observable';
import { useObservable } from '@/hooks/state/useObservable';
import { useOnline } from '@/hooks/live/useOnline';

interface LazyPart<Module> {
  /** A failed fetch is tried again when the connection returns. */
  fetch: () => void;
  loaded: Observable<Module | undefined>;
}

/** Code that the web app fetches apart from its first load. */
export function lazyPart<Module>(load: () => Promise<Module>): LazyPart<Module> {
  const loaded = observable<Module | undefined>(undefined);
  return { loaded, fetch: () => void load().then(loaded.set, () => undefined) };
}

/** The part, once it has come. Unlike `React.lazy`, it waits out a lost connection. */
export function useLazyPart<Module>(part: LazyPart<Module>, wanted = true): Module | undefined {
  const module = useObservable(part.loaded);
  const online = useOnline();
  useEffect(() => {
    if (wanted && online && !module) part.fetch();
  }, [part, wanted, online, module]);
  return module;
}
