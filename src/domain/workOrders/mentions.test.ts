import { insertMention, listMentionedMembers, listMentionSuggestions } from './mentions';
import { buildMember } from '../../../dev/factories/organisation';

const ANA = buildMember('ana', { displayName: 'Ana' });
const ANA_MULLER = buildMember('ana-muller', { displayName: 'Ana Müller (nights)' });
const MEMBERS = [ANA, ANA_MULLER];

it.each([
  ['@Ana, look', [ANA]],
  ['@Ana Müller (nights) look', [ANA_MULLER]],
  ['@Anatol look', []],
])('finds only the members that %p names in full', (text, expectedMembers) => {
  expect(listMentionedMembers(text, MEMBERS)).toEqual(expectedMembers);
});

it('suggests members by any part of their name, ignoring accents', () => {
  expect(listMentionSuggestions('Ask @mul', MEMBERS)).toEqual([ANA_MULLER]);
});

it('does not replace the end of an e-mail address', () => {
  expect(insertMention('Mail sales@pumps.example', ANA)).toBe('Mail sales@pumps.example @Ana ');
});
