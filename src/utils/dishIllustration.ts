import type { IllustrationName } from '../theme/illustrations';

/** The first match wins, so kinds of dish come before main ingredients. */
const TITLE_PATTERNS: [RegExp, IllustrationName][] = [
  [/파스타|스파게티|알리오|pasta|spaghetti|lasagn|linguine/i, 'pasta'],
  [
    /국수|라면|우동|냉면|짜장|짬뽕|쫄면|소바|잡채|noodle|ramen|udon/i,
    'noodles',
  ],
  [/김밥|초밥|[gk]imbap|sushi/i, 'sushi'],
  [/주먹밥|rice ball/i, 'riceBall'],
  [/카레|커리|덮밥|볶음밥|오므라이스|curry|fried rice/i, 'curry'],
  [/볶음탕|도리탕|떡볶이|tteokbokki/i, 'pan'],
  [/찌개|전골|국밥|(국|탕)(\s|$)|수프|스프|stew|soup|jjigae/i, 'stew'],
  [/죽(\s|$)|오트밀|요거트|porridge|oat|yogurt/i, 'bowl'],
  [/샐러드|무침|나물|겉절이|salad|slaw/i, 'salad'],
  [/샌드위치|토스트|sandwich|toast/i, 'sandwich'],
  [/버거|burger/i, 'burger'],
  [/피자|pizza/i, 'pizza'],
  [/타코|부리또|taco|burrito|wrap/i, 'taco'],
  [/만두|dumpling|mandu/i, 'dumpling'],
  [/전(\s|$)|부침|jeon/i, 'flatbread'],
  [/팬케이크|핫케이크|pancake/i, 'pancake'],
  [/케이크|cake|brownie/i, 'cake'],
  [/쿠키|cookie/i, 'cookie'],
  [/파이|타르트|\bpie\b|\btart\b/i, 'pie'],
  [/빵|bread/i, 'bread'],
  [/튀김|까스|가스|tempura|cutlet/i, 'friedShrimp'],
  [/밥|rice|bap\b/i, 'rice'],
  [/계란|달걀|\beggs?\b|omelet/i, 'friedEgg'],
  [/치킨|닭|chicken/i, 'poultry'],
  [/갈비|스테이크|수육|steak|\bribs?\b/i, 'meatOnBone'],
  [/고등어|갈치|생선|연어|fish|salmon/i, 'fish'],
];

/** The picture for a dish that has no photo. */
export function selectDishIllustration(title: string): IllustrationName {
  return TITLE_PATTERNS.find(([pattern]) => pattern.test(title))?.[1] ?? 'pan';
}
