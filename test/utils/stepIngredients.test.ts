import { Lexicon } from '../../src/utils/Lexicon';
import { findStepIngredients } from '../../src/utils/stepIngredients';
import { buildIngredient } from '../factories';
import { lexiconResponse } from '../fakes/lexicon';

const lexicon = new Lexicon(lexiconResponse);

const findNames = (step, ingredients) =>
  findStepIngredients(step, ingredients, lexicon).map(({ name }) => name);

test.each([
  ['물을 붓고 양파와 끓여요.', ['양파', '물', '소금'], ['양파', '물']],
  ['양파를 썰어요.', ['파', '양파'], ['양파']],
  ['고추장을 풀어요.', ['고추', '고추장'], ['고추장']],
  ['청양고추를 넣어요.', ['고추', '청양고추'], ['청양고추']],
  ['나물의 물기를 짜요.', ['물'], []],
  ['계란을 풀어요.', ['달걀'], ['달걀']],
  ['마늘을 볶아요.', ['다진 마늘'], ['다진 마늘']],
  ['다진마늘도 넣어요.', ['마늘'], ['마늘']],
  [
    '고기와 김치를 볶아요.',
    ['돼지고기 목살', '신김치'],
    ['돼지고기 목살', '신김치'],
  ],
  ['양파를 썰어요.'.normalize('NFD'), ['양파'], ['양파']],
  [
    'Fry the Onions in oil.',
    ['onion', 'olive oil', 'egg'],
    ['onion', 'olive oil'],
  ],
  ['Boil the eggplant.', ['oil', 'egg'], []],
  ['소스(a+b)를 넣어요.', ['소스(a+b)'], ['소스(a+b)']],
])('%s with %j uses %j', (step, names, expectedNames) => {
  const ingredients = names.map(name => buildIngredient(name));

  expect(findNames(step, ingredients)).toEqual(expectedNames);
});

test('a step that names a group uses all of it', () => {
  const ingredients = [
    buildIngredient('두부'),
    buildIngredient('간장', 1, '큰술', { group: '양념 재료' }),
    buildIngredient('설탕', 1, '큰술', { group: '양념 재료' }),
  ];

  expect(findNames('양념장을 만들어요.', ingredients)).toEqual([
    '간장',
    '설탕',
  ]);
});
