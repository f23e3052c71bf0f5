import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { addMilliseconds, MINUTE_MS } from '../../../src/common/clock';
import type { DemoContext, DemoStep } from '../demo-context';
import { drawDemoPhoto } from '../demo-photos';

interface ScriptLine {
  senderId: string;
  minutesAgo: number;
  text: string;
  mediaId?: string;
}

const MINUTES_PER_DAY = 24 * 60;

/** By the handle of Maya's partner. Each line is [sender's handle, minutes ago, text]. */
const DIRECT_SCRIPTS: Record<string, [string, number, string][]> = {
  rui: [
    ['rui', MINUTES_PER_DAY + 95, 'That tiebreak is still on my mind.'],
    ['rui', MINUTES_PER_DAY + 94, 'Rematch this week?'],
    ['maya', MINUTES_PER_DAY + 60, 'Only if you bring new balls this time.'],
    ['rui', 48, 'Deal. Thursday after work suits me best.'],
    ['maya', 41, 'Thursday works. Loser buys the pastéis.'],
    ['rui', 7, 'Then I hope you like paying.'],
    ['rui', 6, 'Shall I book a court for 19:00?'],
  ],
  ana: [
    ['maya', 260, 'Long run on Sunday? Along the river, easy pace.'],
    ['ana', 200, 'Yes! 16 km, and coffee in Belém after.'],
    ['maya', 190, 'Perfect. 8:30 at Cais do Sodré.'],
  ],
  sara: [
    ['sara', MINUTES_PER_DAY + 300, 'We need a fourth for padel next week. Are you in?'],
    ['maya', MINUTES_PER_DAY + 280, 'Count me in. I play on the left.'],
  ],
  tom: [
    ['maya', 3 * MINUTES_PER_DAY, 'Which way do you climb Monsanto?'],
    ['tom', 3 * MINUTES_PER_DAY - 25, 'From Alcântara. Steeper, but no traffic.'],
  ],
  ines: [['ines', 5 * MINUTES_PER_DAY, 'I can see you catching up on the leaderboard, you know.']],
};

const MATCH_SCRIPT = [
  'Who brings the balls?',
  'I have a new can.',
  'Great. Ten minutes early to warm up?',
  'See you there.',
];

/** Each sender has read everything before their own line, and Maya everything older than an hour. */
async function sendScript(
  { modules, now, runAt, getAthlete }: DemoContext,
  conversationId: string,
  lines: ScriptLine[],
): Promise<void> {
  const { service, conversations } = modules.messages;
  for (const { senderId, minutesAgo, text, mediaId } of lines) {
    const { message } = await runAt(addMilliseconds(now, -minutesAgo * MINUTE_MS), () =>
      service.sendMessage(senderId, conversationId, { id: randomUUID(), text, mediaId }),
    );
    await conversations.markRead(senderId, conversationId, message.sequenceNumber);
    if (minutesAgo > 60)
      await conversations.markRead(getAthlete('maya').id, conversationId, message.sequenceNumber);
  }
}

async function seedDirectConversations(demo: DemoContext): Promise<void> {
  const { modules, getAthlete } = demo;
  for (const [partnerHandle, script] of Object.entries(DIRECT_SCRIPTS)) {
    const { id } = await modules.messages.conversations.openConversation(getAthlete('maya').id, {
      userId: getAthlete(partnerHandle).id,
    });
    const lines = script.map(([handle, minutesAgo, text]) => ({
      senderId: getAthlete(handle).id,
      minutesAgo,
      text,
    }));
    await sendScript(demo, id, lines);
  }
}

async function seedPhotoMessage(demo: DemoContext): Promise<void> {
  const { modules, getAthlete } = demo;
  const senderId = getAthlete('ana').id;
  const { id } = await modules.messages.conversations.openConversation(senderId, {
    userId: getAthlete('maya').id,
  });
  const photo = await modules.media.service.storeBuffer(senderId, await drawDemoPhoto('bridge'));
  await sendScript(demo, id, [
    { senderId, minutesAgo: 150, text: 'This is the view we get.', mediaId: photo.id },
  ]);
}

/** Writes in Maya's scheduled match with the most players. */
async function seedMatchConversation(demo: DemoContext): Promise<void> {
  const mayaId = demo.getAthlete('maya').id;
  const match = await demo.context.database.queryFirst<{ id: string }>(sql`
    SELECT m.id FROM matches m JOIN match_participants participant ON participant.match_id = m.id
    WHERE m.state = 'scheduled' GROUP BY m.id HAVING bool_or(participant.user_id = ${mayaId})
    ORDER BY count(*) DESC, m.scheduled_at LIMIT 1`);
  if (!match) return;
  const { id, memberIds } = await demo.modules.messages.conversations.openConversation(mayaId, {
    matchId: match.id,
  });
  const senderIndexes = [1, 0, 2, 3];
  const lines = MATCH_SCRIPT.map((text, index) => ({
    senderId: memberIds[senderIndexes[index] ?? 0] ?? mayaId,
    minutesAgo: 130 - 30 * index,
    text,
  }));
  await sendScript(demo, id, lines);
}

export const seedStep: DemoStep = async (demo) => {
  await seedDirectConversations(demo);
  await seedPhotoMessage(demo);
  await seedMatchConversation(demo);
};
