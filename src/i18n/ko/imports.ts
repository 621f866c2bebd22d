import type { imports as source } from '../en/imports';
import type { Korean } from '../types';

export const imports: Korean<typeof source> = {
  prompt: '어떤 요리를 담을까요?',
  sourcesHint: '쇼츠 · 릴스 · 틱톡 · 블로그, 분석은\u00A0언제나\u00A0무료',
  link: '레시피 링크',
  paste: '붙여넣기',
  clipboardEmpty: '링크를 먼저 복사한 뒤 붙여넣어 주세요.',
  submit: '담기',
  photoTitle: '사진으로 레시피 담기',
  fromPhoto: '사진으로',
  uploading: '올리는 중',
  enterManually: '직접 입력',
  writeOwn: '직접 입력',
  guide: {
    share: {
      title: '보던 영상에서 바로 담기',
      body: '유튜브, 인스타그램, 틱톡에서 ‘공유’를 누르고 소쿠리를 골라 주세요.',
    },
    copy: {
      title: '링크를 복사해서 담기',
      body: '‘공유’에서 ‘링크 복사’를 누른 뒤 위에 붙여넣어 주세요. 레시피 글도 괜찮아요.',
    },
    photo: {
      title: '사진으로 담기',
      body: '요리책을 찍은 사진이나 캡처한 화면도 레시피로 정리해 드려요.',
    },
  },
  recent: '최근 가져오기',
  history: '내역 보기',
  untitled: '새 레시피',
  queuedToast: '보관해 뒀어요. 연결되면 바로 가져올게요.',
  waiting: '연결되면 가져와요',
  remove: '{{title}} 지우기',
  status: {
    queued: '대기 중',
    fetching: '가져오는 중',
    transcribing: '영상 듣는 중',
    extracting: '재료 정리 중',
    done: '완성',
  },
  recipeDeleted: '삭제한 레시피',
  progressTitle: '레시피 담는 중',
  failedHeader: '레시피 담기',
  stages: {
    queued: '접수했어요',
    fetching: '원본 가져오기',
    transcribing: '영상 듣고 읽기',
    extracting: '재료와 순서 정리하기',
    done: '완성',
  },
  readingPhoto: '사진 읽기',
  stageHints: {
    queued: '곧 시작할게요',
    fetching: '레시피가 있는 곳을 찾고 있어요',
    transcribing: '1분 정도 걸릴 수 있어요',
    extracting: '칼로리도 함께 계산하고 있어요',
  },
  stageComplete: '{{stage}}, 완료',
  continueLater: '다른 일 하고 있을게요',
  offlineProgress: '오프라인이어도 가져오기는 계속돼요.',
  failures: {
    no_recipe: {
      title: '레시피를 찾지 못했어요',
      message: '댓글이나 다른 곳에 레시피가 있다면 글을 붙여넣어 주세요.',
    },
    timeout: {
      title: '시간이 너무 오래 걸렸어요',
      message: '2분 안에 끝내지 못했어요.',
    },
    source_private: {
      title: '비공개 게시물이에요',
      message: '볼 수 있는 글이라면 내용을 복사해서 붙여넣어 주세요.',
    },
    source_removed: {
      title: '게시물을 찾을 수 없어요',
      message: '삭제됐거나 링크가 잘린 것 같아요.',
    },
    source_blocked: {
      title: '사이트에서 접근을 막았어요',
      message: '레시피 글을 붙여넣으면 정리해 드려요.',
    },
    source_unreachable: {
      title: '원본에 연결하지 못했어요',
      message: '사이트가 잠시 응답하지 않는 것 같아요.',
    },
    source_too_large: {
      title: '너무 길어서 읽지 못했어요',
      message: '레시피 부분만 복사해서 붙여넣어 주세요.',
    },
    source_unsupported: {
      title: '아직 지원하지 않는 사이트예요',
      message:
        '읽을 수 없는 사이트로 이어지는 링크예요. 레시피 글을 붙여넣어 주세요.',
    },
    internal_error: {
      title: '가져오는 중에 문제가 생겼어요',
      message: '잠시 후에 다시 시도해 주세요.',
    },
  },
  photoTip: '밝은 곳에서 화면 가득 찍어 주세요.',
  anotherPhoto: '다른 사진으로 담기',
  draftIngredients_other:
    '찾은 재료 {{count}}개는 직접 입력할 때 미리 채워 둘게요.',
  draftSteps_other: '찾은 순서 {{count}}개는 직접 입력할 때 미리 채워 둘게요.',
  attemptsUsed_other:
    '{{count}}번 모두 시도했어요. 글을 붙여넣거나 직접 입력해 주세요.',
  pasteText: '글 붙여넣기',
  pasteTextInstead: '레시피 글로 담기',
  pasteTextHint: '재료와 만드는 법이 적힌 글을 복사해 주세요.',
  pastedTextHint: '재료와 만드는 법이 있는지 확인해 주세요.',
  textClipboardEmpty: '레시피 글을 먼저 복사해 주세요.',
  recipeText: '레시피 글',
  textExample:
    '예시\n\n재료\n달걀 2개\n간장 1큰술\n\n만드는 법\n1. 달걀을 풀어요…',
  textRequired: '레시피 글을 붙여넣어 주세요.',
  makeRecipe: '레시피로 정리하기',
  emptyTitle: '아직 가져온 레시피가 없어요',
  emptyMessage: '링크나 사진으로 가져온 내역이 여기에 쌓여요.',
};
