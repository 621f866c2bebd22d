import { splitStepByDurations } from '../../src/utils/stepDurations';

const listDurations = step =>
  splitStepByDurations(step)
    .filter(({ durationSeconds }) => durationSeconds)
    .map(({ text, durationSeconds }) => [text, durationSeconds]);

test.each([
  ['중불에서 15분 끓여요.', '15분', 900],
  ['1시간 30분 동안 삶아요.', '1시간 30분', 5400],
  ['3~4분간 볶아요.', '3~4분', 180],
  ['3분에서 5분 정도 쪄요.', '3분에서 5분', 180],
  ['30초~1분 데쳐요.', '30초~1분', 30],
  ['1시간~1시간 30분 재워요.', '1시간~1시간 30분', 3600],
  ['전자레인지에 2분30초 돌려요.', '2분30초', 150],
  ['한 시간 반 정도 불려요.', '한 시간 반', 5400],
  ['1시간 반죽을 숙성해요.', '1시간', 3600],
  ['십오 분 뜸을 들여요.', '십오 분', 900],
  ['180도 20분 구워요.', '20분', 1200],
  ['１５분 끓여요.', '15분', 900],
  ['15분 끓여요.'.normalize('NFD'), '15분', 900],
  ['Simmer for 10 minutes.', '10 minutes', 600],
  ['Bake 1 hr and 15 mins.', '1 hr and 15 mins', 4500],
  ['Cook 8 to 10 Minutes.', '8 to 10 Minutes', 480],
  ['Roast for 1 1/2 hours.', '1 1/2 hours', 5400],
  ['Roast for 1½ hours.', '1½ hours', 5400],
  ['Chill for half an hour.', 'half an hour', 1800],
  ['Braise two and a half hours.', 'two and a half hours', 9000],
  ['Give it a 5-minute rest.', '5-minute', 300],
  ['Stir 2 more minutes.', '2 more minutes', 120],
])('reads the duration in %s', (step, text, expectedSeconds) => {
  expect(listDurations(step)).toEqual([[text, expectedSeconds]]);
});

test.each([
  '2인분 기준으로 4등분해요.',
  '물을 3분의 1만 넣어요.',
  '양념 1/2 분량을 넣어요.',
  '설탕 1 초고추장 2를 섞어요.',
  '충분한 시간 동안 식혀요.',
  '48시간 숙성해요.',
  '0분',
  'Add 2 minced cloves.',
  'Fry a second batch.',
  'Wait twenty-five minutes.',
])('finds no duration in %s', step => {
  expect(listDurations(step)).toEqual([]);
});

test('keeps separate durations apart and loses no text', () => {
  expect(splitStepByDurations('센 불 5분, 약불 10분 끓여요.')).toEqual([
    { text: '센 불 ' },
    { text: '5분', durationSeconds: 300 },
    { text: ', 약불 ' },
    { text: '10분', durationSeconds: 600 },
    { text: ' 끓여요.' },
  ]);
});
