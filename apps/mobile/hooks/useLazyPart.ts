import { useEffect } from 'react';
import { observable, type Observable } from '@/utils/observable';
import { useObservable } from './useObservable';
import { useOnline } from './useOnline';

interface LazyPart<Module> {
  load: () => Promise<Module>;
  loaded: Observable<Module | undefined>;
}

/** Code that the web app fetches apart from its first load. */
export function lazyPart<Module>(load: () => Promise<Module>): LazyPart<Module> {
  return { load, loaded: observable<Module | undefined>(undefined) };
}

/** The part, once it has come. Unlike `React.lazy`, it waits out a lost connection. */
export function useLazyPart<Module>(part: LazyPart<Module>, delay = 0): Module | undefined {
  const module = useObservable(part.loaded);
  const online = useOnline();
  useEffect(() => {
    if (module || !online) return;
    const timer = setTimeout(() => part.load().then(part.loaded.set, () => undefined), delay);
    return () => clearTimeout(timer);
  }, [part, module, online, delay]);
  return module;
}
