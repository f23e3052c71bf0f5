import { normalizeSearchText } from '@outdo/domain';
import type { Context } from '../common/context';
import { ValidationError } from '../common/errors';
import type { Page } from '../common/pagination';
import { findCity, listCities, listNearbyCities, type NearbyCity } from './cities.repository';
import type { CityDto } from './dto/city.dto';

export class CitiesService {
  /** The list of cities is fixed, so an entry never expires. */
  private readonly nearbyCitiesByCityId = new Map<number, NearbyCity[]>();

  constructor(private readonly context: Context) {}

  async searchCities(query: string): Promise<Page<CityDto>> {
    // People also type "Lisbon, Portugal"; the name is the part before the comma.
    const [name = ''] = query.split(',');
    return { items: await listCities(this.context.database, normalizeSearchText(name)), nextCursor: null };
  }

  async getCity(cityId: number): Promise<CityDto> {
    const city = await findCity(this.context.database, cityId);
    if (!city) throw new ValidationError({ cityId: `${cityId} is not the id of a city` });
    return city;
  }

  async listNearbyCities(cityId: number): Promise<NearbyCity[]> {
    const cities =
      this.nearbyCitiesByCityId.get(cityId) ?? (await listNearbyCities(this.context.database, cityId));
    this.nearbyCitiesByCityId.set(cityId, cities);
    return cities;
  }
}
