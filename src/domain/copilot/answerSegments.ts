export type AnswerSegment = { kind: 'text' | 'emphasis' | 'citation'; text: string };

const MARKUP_PATTERN = /(\[\d+\]|\*\*[^*\n]+\*\*)/;

/** Splits a paragraph of an answer at its [n] citations and **emphasis**. */
export function splitAnswerSegments(paragraph: string): AnswerSegment[] {
  return paragraph.split(MARKUP_PATTERN).map((text, index) => {
    if (index % 2 === 0) return { kind: 'text', text };
    return text.startsWith('[')
      ? { kind: 'citation', text: text.slice(1, -1) }
      : { kind: 'emphasis', text: text.slice(2, -2) };
  });
}
