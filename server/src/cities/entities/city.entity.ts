import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('cities')
@Index('cities_location', { synchronize: false })
export class City {
  /** The GeoNames id. */
  @PrimaryColumn('integer') id!: number;
  @Column('text') name!: string;
  @Index() @Column({ type: 'text', collation: 'C' }) searchName!: string;
  /** Region and country, which tell cities of one name apart. */
  @Column('text') area!: string;
  @Index() @Column('integer') population!: number;
  @Column('double precision') lat!: number;
  @Column('double precision') lon!: number;
  @Column('text') timeZone!: string;
}
