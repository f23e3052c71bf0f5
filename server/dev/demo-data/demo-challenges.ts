import { getCalendarDate } from '@outdo/domain';
import type { NewChallenge } from '../../src/challenges/dto/challenge.dto';
import type { OwnProfile } from '../../src/users/dto/user.dto';
import { type DemoContext, LISBON } from './demo-context';

export interface DemoChallenge extends Omit<NewChallenge, 'startDate' | 'endDate' | 'inviteeIds'> {
  owner: OwnProfile;
  /** The first and the last day, as offsets from today. */
  dayOffsets: [number, number];
  participants: OwnProfile[];
  /** Athletes who are invited and do not answer. */
  invitees?: OwnProfile[];
}

/** Creates the challenge on its first day, or yesterday if it is upcoming. Returns its id. */
export async function createDemoChallenge(
  { modules, runAt, getLocalDate }: DemoContext,
  {
    owner,
    dayOffsets: [startDayOffset, endDayOffset],
    participants,
    invitees = [],
    ...fields
  }: DemoChallenge,
): Promise<string> {
  const { service, memberships } = modules.challenges;
  const getDate = (dayOffset: number) => getCalendarDate(getLocalDate(dayOffset, 12), LISBON.timeZone);
  const creationDayOffset = Math.min(startDayOffset, -1);
  const input = { ...fields, startDate: getDate(startDayOffset), endDate: getDate(endDayOffset) };
  const inviteeIds = [...invitees, ...(fields.access === 'invite' ? participants : [])].map(({ id }) => id);

  const challengeId = await runAt(getLocalDate(creationDayOffset, 6), () =>
    service.createChallenge(owner.id, { ...input, inviteeIds }),
  );
  for (const [index, { id }] of participants.entries()) {
    await runAt(getLocalDate(creationDayOffset, 6.1 + index / 60), () =>
      memberships.joinChallenge(id, challengeId),
    );
  }
  return challengeId;
}
