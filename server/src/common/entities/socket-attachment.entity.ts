import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** The table in which the Socket.IO adapter passes payloads over PostgreSQL's NOTIFY size limit. */
@Entity('socket_io_attachments')
export class SocketAttachment {
  @PrimaryGeneratedColumn('increment', { type: 'bigint' }) id!: number;
  @Column('timestamptz', { default: () => 'now()' }) createdAt!: Date;
  @Column('bytea') payload!: Buffer;
}
