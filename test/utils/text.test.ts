import { parseSharedText } from '../../src/utils/sharedText';
import { countCharacters, createTextMatcher } from '../../src/utils/text';

test.each([
  ['김치', '돼지고기 김치찌개'],
  ['고기김치', '돼지고기 김치찌개'],
  ['ㄱㅊㅉㄱ', '돼지고기 김치찌개'],
  ['김ㅊ', '돼지고기 김치찌개'],
  ['김치'.normalize('NFD'), '김치찌개'],
  ['ＰＡＳＴＡ', 'Tomato pasta'],
  ['(매운', '떡볶이 (매운맛)'],
])('the query %j matches %j', (query, text) => {
  expect(createTextMatcher(query)(text)).toBe(true);
});

test.each(['ㄴㅊ', '.*', '['])('the query %j does not match 김치', query => {
  expect(createTextMatcher(query)('김치')).toBe(false);
});

test('counts an emoji and a decomposed syllable as one character each', () => {
  expect(countCharacters('😋맛'.normalize('NFD'))).toBe(2);
});

test.each([
  ['sokuri://import?text=a%20%26%20b', 'a & b'],
  ['sokuri://import?text=%E0%A4%A', null],
  ['sokuri://import?text=', null],
  ['sokuri://other?text=a', null],
])('the shared text of %s is %j', (url, expected) => {
  expect(parseSharedText(url)).toBe(expected);
});
