export { bundledPlaces, knownPlaces } from './bundled';
export { placeFinder, type PlaceFinder } from './finder';
export { LABEL_ROOM, layOutLabels } from './labels';
export type { NamedPlace } from './names';
