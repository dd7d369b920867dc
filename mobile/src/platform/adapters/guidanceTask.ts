import type { Services } from '../../services/createServices';

export function registerGuidanceTask(_services: Services): void {}
