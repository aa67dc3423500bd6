import { fileURLToPath } from 'node:url';

// The packaged command is built to dist/cli, as deep as this file, so these hold for both.
const beside = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const paths = {
  migrations: beside('migrations'),
  data: beside('data'),
  webApp: beside('../mobile/dist/web'),
  backOffice: beside('../admin/dist'),
};
