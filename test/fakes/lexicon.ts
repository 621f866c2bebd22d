function buildFood(id, nameKo, nameEn, category, overrides = {}) {
  const { synonyms = [], ...fields } = overrides;
  return {
    id,
    nameKo,
    nameEn,
    category,
    aliases: [nameKo, nameEn, ...synonyms],
    illustration: 'basket',
    defaultUnit: 'g',
    gramsPerMl: 1,
    unitWeights: [],
    isPurchasable: true,
    ...fields,
  };
}

function buildUnit(id, dimension, size, nameKo, nameEn, ...otherSpellings) {
  return {
    id,
    dimension,
    size,
    nameKo,
    nameEn,
    spellings: [nameKo, nameEn, ...otherSpellings],
  };
}

const countedIn = (unitId, grams) => ({
  defaultUnit: unitId,
  unitWeights: [{ unitId, grams }],
});

export const lexiconResponse = {
  foods: [
    buildFood('onion', '양파', 'onion', 'produce', countedIn('piece', 190)),
    buildFood('green_onion', '대파', 'green onion', 'produce', {
      synonyms: ['파'],
      ...countedIn('stalk', 80),
    }),
    buildFood('egg', '달걀', 'egg', 'dairy', {
      synonyms: ['계란', 'eggs'],
      ...countedIn('piece', 50),
    }),
    buildFood('potato', '감자', 'potato', 'produce', countedIn('piece', 150)),
    buildFood(
      'chili_pepper',
      '고추',
      'chili pepper',
      'produce',
      countedIn('piece', 10),
    ),
    buildFood('garlic', '마늘', 'garlic', 'produce'),
    buildFood('pork', '돼지고기', 'pork', 'meat'),
    buildFood('tofu', '두부', 'tofu', 'other', countedIn('block', 300)),
    buildFood('milk', '우유', 'milk', 'dairy', { defaultUnit: 'ml' }),
    buildFood('soy_sauce', '간장', 'soy sauce', 'sauce', { defaultUnit: 'ml' }),
    buildFood('gochujang', '고추장', 'gochujang', 'sauce'),
    buildFood('salt', '소금', 'salt', 'sauce'),
    buildFood('water', '물', 'water', 'other', { isPurchasable: false }),
  ],
  units: [
    buildUnit('g', 'mass', 1, 'g', 'g'),
    buildUnit('kg', 'mass', 1000, 'kg', 'kg'),
    buildUnit('ml', 'volume', 1, 'ml', 'ml'),
    buildUnit('l', 'volume', 1000, 'L', 'L'),
    buildUnit('tbsp', 'volume', 15, '큰술', 'tbsp', 'T', '스푼'),
    buildUnit('tsp', 'volume', 5, '작은술', 'tsp', 't'),
    buildUnit('cup', 'volume', 200, '컵', 'cup'),
    buildUnit('piece', 'count', null, '개', 'pcs', '알'),
    buildUnit('stalk', 'count', null, '대', 'stalk'),
    buildUnit('block', 'count', null, '모', 'block'),
    buildUnit('to_taste', 'vague', null, '약간', 'to taste'),
  ],
  preparationWords: ['다진', '송송', '썬', 'chopped', 'minced'],
};
