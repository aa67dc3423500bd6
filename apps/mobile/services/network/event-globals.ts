// partysocket needs three browser classes that React Native lacks.
import 'partysocket/event-target-polyfill';

class DataEvent extends Event {
  readonly data: unknown;

  constructor(type: string, init: { data?: unknown }) {
    super(type);
    this.data = init.data;
  }
}

globalThis.MessageEvent ??= DataEvent as unknown as typeof MessageEvent;
