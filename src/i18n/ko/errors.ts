import type { errors as source } from '../en/errors';
import type { Korean } from '../types';

export const errors: Korean<typeof source> = {
  unreachable: '인터넷 연결을 확인하고 다시 시도해 주세요.',
  storage:
    '휴대폰에 저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  openLink: '링크를 열지 못했어요.',
  invalid_input: '입력한 내용을 다시 확인해 주세요.',
  unauthenticated: '다시 로그인해 주세요.',
  forbidden: '이 계정으로는 할 수 없어요.',
  not_found: '삭제됐거나 더 이상 볼 수 없어요.',
  request_too_large: '용량이 너무 커서 보낼 수 없어요.',
  rate_limited: '요청이 너무 많아요. 잠시 후에 다시 시도해 주세요.',
  service_unavailable:
    '지금은 서버가 응답하지 않아요. 잠시 후에 다시 시도해 주세요.',
  server_error: '문제가 생겼어요. 잠시 후에 다시 시도해 주세요.',
  account_deleted: '삭제된 계정이에요.',
  code_incorrect: '코드가 맞지 않아요. 다시 확인해 주세요.',
  code_expired: '더 이상 쓸 수 없는 코드예요. 새 코드를 받아 주세요.',
  mail_unavailable: '메일을 보내지 못했어요. 잠시 후에 다시 시도해 주세요.',
  social_sign_in_failed:
    '로그인하지 못했어요. 다시 시도하거나 이메일로 로그인해 주세요.',
  link_missing: '영상이나 블로그 글의 링크를 붙여넣어 주세요.',
  link_not_https: 'https://로 시작하는 링크를 붙여넣어 주세요.',
  source_unsupported: '아직 지원하지 않는 사이트예요',
  import_limit_reached:
    '하루에 30개까지 가져올 수 있어요. 내일 다시 담아 주세요.',
  retry_not_allowed: '더 이상 다시 시도할 수 없어요.',
  image_unsupported: 'JPEG, PNG, WebP, HEIC 사진만 올릴 수 있어요.',
  image_corrupt: '손상된 사진이에요. 다른 사진을 골라 주세요.',
  image_too_large: '사진이 너무 커요. 더 작은 사진을 골라 주세요.',
  own_entry: '내 게시물에는 할 수 없어요.',
};
