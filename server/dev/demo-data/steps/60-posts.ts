import { readFile } from 'node:fs/promises';
import type { AttachmentType, Sport } from '@outdo/domain';
import sql, { type Sql } from 'sql-template-tag';
import { addMilliseconds, HOUR_MS } from '../../../src/common/clock';
import { newPostSchema } from '../../../src/posts/dto/post.dto';
import type { DemoContext, DemoStep } from '../demo-context';
import { type DemoScene, drawDemoPhoto } from '../demo-photos';

interface PlannedPost {
  handle: string;
  ageHours: number;
  text: string;
  attachment?: [AttachmentType, Sport];
  files?: (DemoScene | 'video')[];
  /** Each is a handle and a text, oldest first. */
  comments?: [string, string][];
}

const POSTS: PlannedPost[] = [
  {
    handle: 'ana',
    ageHours: 0.6,
    text: 'Cold start, quick finish.',
    attachment: ['activity', 'run'],
    comments: [
      ['rui', 'That last kilometre! What did you have for breakfast?'],
      ['ana', 'Two coffees and a grudge.'],
      ['maya', 'Same loop on Thursday? I need a pacer.'],
      ['tom', 'Count me in if we start after seven.'],
      ['sara', 'Flying 🔥'],
    ],
  },
  {
    handle: 'noah',
    ageHours: 2,
    text: '',
    attachment: ['match', 'tennis'],
    comments: [['tom', "Good win. I'm next."]],
  },
  {
    handle: 'sara',
    ageHours: 4,
    text: 'Four sports in one weekend. My legs have filed a complaint.',
    files: ['bridge', 'hills', 'clayCourt', 'track'],
    comments: [
      ['eva', 'That sunrise was worth the alarm.'],
      ['li', 'Which climb is the second one?'],
    ],
  },
  {
    handle: 'rui',
    ageHours: 7,
    text: 'Still time to get in on this one. Who is joining?',
    attachment: ['challenge', 'run'],
    comments: [['maya', 'Coming for your spot.']],
  },
  {
    handle: 'eva',
    ageHours: 11,
    text: 'Monsanto at golden hour. Not a soul on the trail.',
    files: ['video'],
  },
  {
    handle: 'maya',
    ageHours: 15,
    text: 'Held the pace all the way along the river.',
    attachment: ['activity', 'run'],
    comments: [
      ['rui', 'Getting quicker every week.'],
      ['ines', 'Strong!'],
    ],
  },
  {
    handle: 'tom',
    ageHours: 22,
    text: 'Headwind out, headwind back. How?',
    attachment: ['activity', 'ride'],
    comments: [['ian', 'Welcome to Lisbon.']],
  },
  {
    handle: 'ines',
    ageHours: 27,
    text: 'Track night on Wednesday at 19:00: 6 × 800 m with two minutes of rest. Every pace is welcome.',
    comments: [['sara', 'See you there.']],
  },
  {
    handle: 'maya',
    ageHours: 33,
    text: 'Long rallies and a lot of clay in my socks.',
    attachment: ['match', 'tennis'],
  },
  { handle: 'li', ageHours: 40, text: 'New balls, same backhand.', files: ['padelCourt'] },
  { handle: 'ian', ageHours: 52, text: 'Easy miles before work.', attachment: ['activity', 'run'] },
  {
    handle: 'maya',
    ageHours: 75,
    text: 'Why I get up at six.',
    files: ['bridge', 'forest'],
    comments: [['ana', 'Best view in town.']],
  },
];

/** Each finds the athlete's newest public record before `date`. */
const ATTACHMENT_QUERIES: Record<AttachmentType, (userId: string, sport: Sport, date: Date) => Sql> = {
  activity: (userId, sport, date) => sql`
    SELECT id FROM activities WHERE user_id = ${userId} AND sport = ${sport} AND visibility = 'public'
      AND started_at + duration_s * interval '1 second' < ${date} ORDER BY started_at DESC LIMIT 1`,
  match: (userId, sport, date) => sql`
    SELECT m.id FROM matches m JOIN match_participants member ON member.match_id = m.id
    WHERE member.user_id = ${userId} AND m.is_counted AND m.played_at < ${date}
    ORDER BY m.sport = ${sport} DESC, member.result = 'win' DESC, m.played_at DESC LIMIT 1`,
  challenge: (userId, sport, date) => sql`
    SELECT c.id FROM challenges c JOIN challenge_members member ON member.challenge_id = c.id
    WHERE member.user_id = ${userId} AND member.status = 'joined' AND c.access = 'public'
      AND c.starts_at < ${date} AND c.ends_at > ${date}
    ORDER BY c.sport = ${sport} DESC, c.starts_at LIMIT 1`,
};

function createFileContent(file: DemoScene | 'video'): Promise<Buffer> {
  return file === 'video' ? readFile(new URL('../forest-trail.mp4', import.meta.url)) : drawDemoPhoto(file);
}

/** Returns the post's id, or undefined if the athlete has no record to attach. */
async function publishPost(
  { context, modules, getAthlete }: DemoContext,
  plan: PlannedPost,
): Promise<string | undefined> {
  const authorId = getAthlete(plan.handle).id;
  const fields: Record<string, unknown> = { text: plan.text, visibility: 'public' };
  if (plan.attachment) {
    const [type, sport] = plan.attachment;
    const record = await context.database.queryFirst<{ id: string }>(
      ATTACHMENT_QUERIES[type](authorId, sport, context.clock.getCurrentDate()),
    );
    if (!record) return undefined;
    fields[`${type}Id`] = record.id;
  }
  const uploadFile = async (file: DemoScene | 'video') =>
    (await modules.media.service.storeBuffer(authorId, await createFileContent(file))).id;
  fields.mediaIds = await Promise.all((plan.files ?? []).map(uploadFile));
  return (await modules.posts.service.createPost(authorId, newPostSchema.parse(fields))).post.id;
}

export const seedStep: DemoStep = async (demo) => {
  const { modules, athletes, random, now, getAthlete, getLocalDate, runAt } = demo;
  const { reactions } = modules.posts;
  const maya = getAthlete('maya');
  const otherAthletes = athletes.filter((athlete) => athlete !== maya);

  for (const plan of POSTS) {
    const author = getAthlete(plan.handle);
    const getDate = (ageFraction: number) => addMilliseconds(now, -plan.ageHours * ageFraction * HOUR_MS);
    if (author !== maya)
      await runAt(getLocalDate(-100, 12), () => modules.follows.service.followUser(maya.id, author.id));
    const postId = await runAt(getDate(1), () => publishPost(demo, plan));
    if (!postId) continue;

    // Few likes on Maya's posts leave room in her inbox for the other notifications.
    const likers =
      author === maya
        ? random.pickItems(otherAthletes, 2)
        : random.pickItems(athletes, random.getInteger(6, 26));
    for (const liker of likers)
      await runAt(getDate(random.getFloat(0.5, 0.95)), () => reactions.likePost(liker.id, postId));
    for (const [index, [handle, text]] of (plan.comments ?? []).entries()) {
      await runAt(getDate(0.85 - index * 0.17), () =>
        reactions.createComment(getAthlete(handle).id, postId, text),
      );
    }
  }
};
