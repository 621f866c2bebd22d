import type { feed as source } from '../en/feed';
import type { Korean } from '../types';

export const feed: Korean<typeof source> = {
  search: '요리나 후기 검색',
  emptyTitle: '아직 올라온 요리가 없어요',
  emptyMessage: '요리 기록을 피드에 공개하고\n첫 번째 후기를 남겨 보세요.',
  noMatchTitle: '검색 결과가 없어요',
  noMatchMessage: '다른 요리나 더 짧은 단어로 찾아보세요.',
  showAll: '전체 피드 보기',
  showMore: '더 보기',
  readMore: '더\u00A0보기',
  offline: '오프라인이에요. 마지막으로 본 내용을 보여드려요.',
  refreshFailed: '새로 고치지 못해 마지막으로 본 내용을 보여드려요.',
  postOptions: '게시물 메뉴',
  like_other: '좋아요, {{count}}개',
  unlike_other: '좋아요 취소, {{count}}개',
  age: {
    now: '방금',
    minutes: '{{count}}분 전',
    hours: '{{count}}시간 전',
    yesterday: '어제',
    days: '{{count}}일 전',
  },
  recipe: {
    preview: '{{title}} 레시피 보기',
    ingredientCount_other: '재료 {{count}}',
    save: '내 레시피에 저장',
    saved: '저장됨',
    savedToast: '내 레시피에 저장했어요',
    open: '보기',
    openSaved: '내 레시피에서 보기',
    unavailableTitle: '더 이상 볼 수 없는 레시피예요',
    unavailableMessage: '게시물이 삭제되었거나 비공개로 바뀌었어요.',
  },
  reviews: {
    emptyTitle: '아직 후기가 없어요',
    emptyMessage: '직접 만들어 보고 첫 후기를 남겨 보세요.',
  },
  likes: {
    emptyTitle: '좋아요한 게시물이 없어요',
    emptyMessage: '마음에 드는 요리에\n하트를 누르면 여기에 모여요.',
    browseFeed: '피드 둘러보기',
  },
  report: {
    action: '게시물 신고',
    title: '어떤 문제가 있나요?',
    message:
      '누가 신고했는지는 알리지 않아요.\n신고한 게시물은 다시 보이지 않아요.',
    reasons: {
      spam: '스팸이나 광고예요',
      abuse: '욕설이나 혐오 표현이 있어요',
      inappropriate: '선정적이거나 폭력적이에요',
      rights: '개인정보나 저작권을 침해해요',
      other: '다른 문제가 있어요',
    },
    send: '신고하기',
    sent: '신고가 접수됐어요. 확인해 볼게요.',
  },
  block: {
    action: '{{name}} 님 차단',
    title: '{{name}} 님을 차단할까요?',
    message:
      '이 사용자의 게시물과 후기가 보이지 않아요. 상대에게는 알리지 않고, 내 정보에서 해제할 수 있어요.',
    confirm: '차단',
    blocked: '{{name}} 님을 차단했어요',
    unblock: '차단 해제',
    unblocked: '{{name}} 님의 차단을 해제했어요',
    listTitle: '차단한 사용자',
    emptyTitle: '차단한 사용자가 없어요',
    emptyMessage: '보고 싶지 않은 사용자는 게시물 메뉴에서 차단할 수 있어요.',
  },
};
