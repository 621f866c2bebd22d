import type { auth as source } from '../en/auth';
import type { Korean } from '../types';

export const auth: Korean<typeof source> = {
  headline: '링크 하나로\n레시피부터 장보기까지',
  tagline: '저장만 해 둔 요리 영상, 소쿠리에 담아 보세요.',
  email: '이메일 주소',
  emailInvalid: 'name@example.com처럼 이메일 주소를 입력해 주세요.',
  sendCode: '인증 코드 받기',
  noPassword: '비밀번호 없이 6자리 코드로 로그인해요',
  continueWith: '{{provider}} 계정으로 계속하기',
  codeTitle: '메일함을 확인해 주세요',
  codeSent: '아래 주소로 6자리 코드를 보냈어요.\n10분 안에 입력해 주세요.',
  code: '인증 코드',
  paste: '붙여넣기',
  nothingToPaste: '메일에서 6자리 코드를 먼저 복사해 주세요.',
  resend: '코드 다시 받기',
  resendIn: '{{seconds}}초 후 다시 받기',
  resent: '새 코드를 보냈어요.',
  signIn: '로그인',
};
