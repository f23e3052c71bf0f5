import { ForeignKey } from 'typeorm';
import { User } from './user.entity';

/** Declares a column that references a user. Erasing the user deletes the row. */
export function ReferencesUser(): PropertyDecorator {
  return ForeignKey(() => User, { onDelete: 'CASCADE' });
}
