import {
  formatCount,
  formatInviteCode,
  getInvitePath,
  parseInviteCode,
  SPORT_CATALOGUE,
  summarizeChallengeRules,
} from '@outdo/domain';
import { DateTime } from 'luxon';
import type { Context } from '../common/context';
import type { HtmlPage } from '../common/html-page';
import { findInvitePageChallenge } from './challenges.repository';

const formatDay = (date: string) => DateTime.fromISO(date, { locale: 'en-GB' }).toFormat('d LLLL yyyy');

export class InvitePageService {
  constructor(private readonly context: Context) {}

  /** Anyone with the link reads the page, so it names no participant. */
  async findInvitePage(text: string): Promise<HtmlPage | undefined> {
    const inviteCode = parseInviteCode(text);
    const challenge = inviteCode && (await findInvitePageChallenge(this.context.database, inviteCode));
    if (!challenge) return undefined;

    const { label, athleteNoun } = SPORT_CATALOGUE[challenge.sport];
    const hasEnded = this.context.clock.getCurrentDate() >= challenge.endsAt;
    return {
      eyebrow: hasEnded ? 'This challenge has ended' : "You're invited to a challenge",
      title: challenge.title,
      paragraphs: [
        `${label} · ${summarizeChallengeRules(challenge)} · ${formatCount(challenge.participantCount, athleteNoun)}`,
        `${formatDay(challenge.startDate)} to ${formatDay(challenge.endDate)}`,
        `New to Outdo? Install the app and open this link again, or enter the code ${formatInviteCode(inviteCode)} under Compete.`,
      ],
      appLink: { label: 'Open in Outdo', path: getInvitePath(inviteCode) },
    };
  }
}
