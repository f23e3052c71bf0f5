/** Excludes the characters that are easily confused: 0, 1, I, L and O. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/c\/([a-z0-9-]+)/i;

/** Returns the path of the invitation, both on the server and as a deep link. */
export function getInvitePath(inviteCode: string): string {
  return `/c/${inviteCode}`;
}

/** Accepts a code in any case, with spaces or dashes, or any text that holds the link. Returns null otherwise. */
export function parseInviteCode(text: string): string | null {
  const inviteCode = (LINK_PATTERN.exec(text)?.[1] ?? text).replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
  return CODE_PATTERN.test(inviteCode) ? inviteCode : null;
}

/** "K7M2-9XQ4" */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, INVITE_CODE_LENGTH / 2)}-${inviteCode.slice(INVITE_CODE_LENGTH / 2)}`;
}
