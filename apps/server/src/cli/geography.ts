import { loadGeography } from '../features/places/geography';
import { importBoundary, importPlaces } from '../features/places/imports';
import { resettleSuppliers } from '../features/suppliers/writes';
import { maintain, maintenanceCommand, type MaintenanceOptions } from './maintenance';

export const importBoundaryCommand = maintenanceCommand('import-boundary')
  .description("replace Delhi's boundary, which decides who is served")
  .argument('<file>', 'GeoJSON with Polygon or MultiPolygon shapes')
  .action((file: string, options: MaintenanceOptions) =>
    maintain(options, async ({ transact }) => {
      const corners = await importBoundary(transact, file);
      await transact(async ({ db }) => {
        await loadGeography(db);
        await resettleSuppliers(db);
      });
      console.log(`Imported a boundary of ${corners} corners.`);
    }),
  );

export const importPlacesCommand = maintenanceCommand('import-places')
  .description('add places to the bundled ones, in place of any imported before')
  .argument('<file>', 'CSV or a .json list with name, lat and lon, or a .geojson of named points')
  .action((file: string, options: MaintenanceOptions) =>
    maintain(options, async ({ transact }) => {
      console.log(`Places imported: ${await importPlaces(transact, file)}.`);
    }),
  );
