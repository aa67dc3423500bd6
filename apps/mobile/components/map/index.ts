export { AreaMap } from './AreaMap';
export type { MapMarker } from './scene';
