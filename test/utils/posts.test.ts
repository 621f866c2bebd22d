import { getNoteExcerpt, getPostAge } from '../../src/utils/posts';

test.each([
  ['2027-01-12T12:05', { unit: 'now' }],
  ['2027-01-12T11:59:30', { unit: 'now' }],
  ['2027-01-12T11:01', { unit: 'minutes', count: 59 }],
  ['2027-01-11T13:00', { unit: 'hours', count: 23 }],
  ['2027-01-11T08:00', { unit: 'yesterday' }],
  ['2027-01-06T23:00', { unit: 'days', count: 6 }],
])('at noon on January 12, a post of %s has the age %j', (time, expected) => {
  expect(
    getPostAge(new Date(time), new Date('2027-01-12T12:00')),
  ).toMatchObject(expected);
});

test('a week-old post has no relative age', () => {
  expect(
    getPostAge(new Date('2027-01-05T12:00'), new Date('2027-01-12T12:00')),
  ).toBeNull();
});

test('a short note has no excerpt', () => {
  expect(getNoteExcerpt('맛있어요.\n또 할래요.')).toBeNull();
});

test('an excerpt ends after four lines', () => {
  expect(getNoteExcerpt('1\n2\n3\n4\n5')).toBe('1\n2\n3\n4…');
});

test('an excerpt does not split a surrogate pair', () => {
  expect(getNoteExcerpt(`a${'🍲'.repeat(200)}`)).toBe(`a${'🍲'.repeat(139)}…`);
});
