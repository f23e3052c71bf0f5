import { ActivityCity } from './activity-city.entity';

export const rankingEntities = [ActivityCity];
