import type { cook as source } from '../en/cook';
import type { Korean } from '../types';

export const cook: Korean<typeof source> = {
  progress: '{{total}}단계 중 {{position}}단계',
  step: '{{position}}단계',
  previous: '이전',
  next: '다음',
  allIngredients: '전체 재료',
  timer: {
    name: '{{position}}단계 · {{duration}}',
    start: '{{name}} 타이머 시작',
    pause: '{{name}} 타이머 일시 정지',
    resume: '{{name}} 타이머 계속',
    dismiss: '{{name}} 타이머 끄기',
    addMinute: '+1분',
    reset: '초기화',
    finished: '시간이 다 됐어요',
    open: '보기',
  },
  share: {
    label: '글로 공유',
    ingredients: '재료 ({{servings}})',
    steps: '만드는 순서',
    source: '출처: {{url}}',
    failed: '공유하지 못했어요. 다시 시도해 주세요.',
  },
};
