import fc from 'fast-check';
import { splitText } from './textSegments';

const MEMBERS = [{ id: 'jo', name: 'Jo Lim' }];

test.each([
  ['See https://oak.example/prices?a=1.', ['https://oak.example/prices?a=1']],
  ['(www.oak.example)', ['https://www.oak.example']],
  ['看 https://oak.example。谢谢', ['https://oak.example']],
  ['javascript:alert(1) foyer://inbox', []],
])('finds the web links in "%s"', (text, expectedUrls) => {
  expect(splitText(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test('marks a mention', () => {
  expect(splitText('Hi @Jo Lim', MEMBERS)).toEqual([{ text: 'Hi ' }, { text: '@Jo Lim', member: MEMBERS[0] }]);
});

test('keeps every character of the text', () => {
  const fragment = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('https://a.b/', 'www.', '@Jo Lim', ' '));
  const property = fc.property(fc.array(fragment), (fragments) => {
    const text = fragments.join('');

    expect(
      splitText(text, MEMBERS)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});
