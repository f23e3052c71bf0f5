import type { Level, Sport } from '@outdo/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { ReferencesUser } from './user-reference';

@Entity('user_sports')
export class UserSport {
  @ReferencesUser() @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') sport!: Sport;
  @Column('text') level!: Level;
  @Column('smallint') sortIndex!: number;
}
