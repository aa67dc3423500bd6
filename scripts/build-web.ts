import { buildWebApps } from './web-apps';

await buildWebApps();
