import { City } from './city.entity';

export const cityEntities = [City];
