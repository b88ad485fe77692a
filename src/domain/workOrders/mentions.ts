import type { Member } from '../../types/api';
import { normaliseSearchText } from '../../utils/text';

/** An "@" that starts a word, and what has been typed after it, at the end of the text. */
const TRAILING_MENTION_PATTERN = /(^|\s)@([^@\s]*)$/;

export function isTypingMention(text: string): boolean {
  return TRAILING_MENTION_PATTERN.test(text);
}

/** Splits `text` so that every odd index holds a mention of one of `names`, with its "@". */
export function splitAtMentions(text: string, names: string[]): string[] {
  if (names.length === 0) return [text];
  const alternatives = [...names]
    .sort((left, right) => right.length - left.length)
    .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return text.split(new RegExp(`(@(?:${alternatives.join('|')}))(?!\\w)`));
}

export function listMentionedMembers(text: string, members: Member[]): Member[] {
  const segments = splitAtMentions(
    text,
    members.map(({ displayName }) => displayName),
  );
  return members.filter(({ displayName }) => segments.includes(`@${displayName}`));
}

/** Lists the members not mentioned yet, narrowed to those with a name that starts like the mention being typed. */
export function listMentionSuggestions(text: string, members: Member[]): Member[] {
  const query = normaliseSearchText(TRAILING_MENTION_PATTERN.exec(text)?.[2] ?? '');
  const mentionedMembers = listMentionedMembers(text, members);
  return members.filter(
    (member) =>
      !mentionedMembers.includes(member) &&
      ` ${normaliseSearchText(member.displayName)}`.includes(` ${query}`),
  );
}

/** Completes the mention being typed, or appends one. */
export function insertMention(text: string, { displayName }: Member): string {
  const prefix = text.replace(TRAILING_MENTION_PATTERN, '$1');
  return `${prefix}${/\S$/.test(prefix) ? ' ' : ''}@${displayName} `;
}
