import { parseServerAddress } from './serverAddress';

it.each([
  [' Tappet.Example.com ', 'https://tappet.example.com'],
  ['https://tappet.example.com/join?code=ABC', 'https://tappet.example.com'],
  ['http://localhost:8000/', 'http://localhost:8000'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseServerAddress(text)).toBe(expected);
});

it.each(['', 'two words', 'ftp://example.com', 'https://plant.example.com@other.example.com'])(
  'refuses "%s"',
  (text) => {
    expect(parseServerAddress(text)).toBeNull();
  },
);
