import { getFirstName, LEVELS, normalizeSearchText, type Sport, SPORTS } from '@outdo/domain';
import type { Modules } from '../../src/modules';
import type { OwnProfile, UserSportDto } from '../../src/users/dto/user.dto';
import type { Random } from '../random';
import { LISBON } from './demo-context';

export const DEMO_PASSWORD = 'outdo-demo';
const NEARBY_CITY_IDS = [2271772, 2269594];

// The first names are unique, because each is also the login: maya@outdo.test.
const NAMES =
  `Maya Lopes, Rui Costa, Sara Melo, Ana Reis, Tom Berg, Li Wei, Noah Kim, Eva Lind, Inês Faria, Ian Moss,
João Duarte, Marta Nunes, Pedro Vaz, Sofia Brito, Diogo Leal, Clara Matos, Hugo Pires, Rita Sousa, Omar Haddad,
Lena Fischer, Tiago Ramos, Beatriz Cruz, Kenji Sato, Aisha Bello, Miguel Torres, Carla Neves, Luca Bianchi,
Nadia Petrova, André Pinto, Joana Rocha, Sam O’Neil, Vera Amaral, Bruno Teles, Chloé Martin, Nuno Barros,
Priya Nair, Filipe Gama, Helena Paiva, Mateo Ruiz, Leonor Sá, Oskar Nowak, Teresa Lobo, Vasco Mendes, Zara Ahmed,
Gonçalo Dias, Freya Holm, Paulo Serra, Mariana Luz, Elias Weber, Catarina Fonseca, Dário Couto, Yara Santos,
Henrique Maia, Olívia Prado, Rafael Cunha, Matilde Assis, Jonas Vik, Luana Freitas, Tomás Abreu, Alice Moura`.split(
    /,\s+/,
  );

/** The first athletes are public, share Maya's sports and appear all over her screens. */
export const CORE_ATHLETE_COUNT = 12;
const CORE_SPORTS: Sport[] = ['run', 'tennis', 'ride', 'padel'];

export function getHandle(displayName: string): string {
  return normalizeSearchText(getFirstName(displayName));
}

function pickSports(random: Random, athleteIndex: number): UserSportDto[] {
  if (athleteIndex < CORE_ATHLETE_COUNT) {
    return CORE_SPORTS.map((sport) => ({
      sport,
      level: athleteIndex < 3 || random.getFloat() < 0.7 ? 'intermediate' : 'advanced',
    }));
  }
  const sports = new Set<Sport>([...random.pickItems(CORE_SPORTS, 2), ...random.pickItems(SPORTS, 2)]);
  if (random.getFloat() < 0.6) sports.add('run');
  return [...sports].map((sport) => ({
    sport,
    level: random.pickItem([...LEVELS, 'intermediate'] as const),
  }));
}

export async function createAthletes(modules: Modules, random: Random): Promise<OwnProfile[]> {
  const athletes: OwnProfile[] = [];
  for (const [index, displayName] of NAMES.entries()) {
    const email = `${getHandle(displayName)}@outdo.test`;
    const { user } = await modules.auth.passwordAuth.signUp({ email, password: DEMO_PASSWORD, displayName });
    athletes.push(
      await modules.users.service.updateProfile(user.id, {
        cityId: index < NAMES.length - 6 ? LISBON.cityId : random.pickItem(NEARBY_CITY_IDS),
        sports: pickSports(random, index),
        defaultVisibility: index >= CORE_ATHLETE_COUNT && index % 9 === 0 ? 'followers' : 'public',
      }),
    );
  }
  return athletes;
}
