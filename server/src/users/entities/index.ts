import { UserSport } from './user-sport.entity';
import { User } from './user.entity';

export const userEntities = [UserSport, User];
