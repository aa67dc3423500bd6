import { runServer } from './run-server';
import { buildWebApps } from './web-apps';

await buildWebApps();
await runServer('demo');
