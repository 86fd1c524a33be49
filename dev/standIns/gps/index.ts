export { connectGpsSimulator } from './connect';
export { createGpsSimulator, type GpsSimulator } from './simulator';
