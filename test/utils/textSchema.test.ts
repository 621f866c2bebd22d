import { createTextSchema } from '../../src/utils/textSchema';

const schema = createTextSchema(key => key, 2);

test('drops the NUL that the server refuses', () => {
  expect(schema.validateSync('김\0치')).toBe('김치');
});

test.each([
  ['🍲🍚', true],
  ['김치'.normalize('NFD'), true],
  ['김치전', false],
])('%j fits 2 characters: %s', (text, expected) => {
  expect(schema.isValidSync(text)).toBe(expected);
});
