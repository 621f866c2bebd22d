import type { profile as source } from '../en/profile';
import type { Korean } from '../types';

export const profile: Korean<typeof source> = {
  displayName: '닉네임',
  displayNameHint: '피드에 공개한 기록에 이 이름이 보여요.',
  displayNameRequired: '닉네임을 입력해 주세요.',
  statistics: {
    recipes: '레시피',
    entries: '요리 기록',
    likes: '좋아요',
  },
  retailer: '주로 쓰는 마트',
  brands: '선호 브랜드',
  brandCount_other: '{{count}}개',
  notifications: '알림',
  blockedCooks: '차단한 사용자',
  language: '언어',
  languages: {
    system: '휴대폰 설정',
    ko: '한국어',
    en: 'English',
  },
  export: '내 데이터 내보내기',
  exportFailed:
    '내보내지 못했어요. 연결을 확인하고 잠시 후에 다시 시도해 주세요.',
  signOut: '로그아웃',
  signOutTitle: '로그아웃할까요?',
  signOutMessage: '모두 저장돼 있어요. 다시 로그인하면 그대로 볼 수 있어요.',
  signOutUnsynced_other:
    '아직 동기화되지 않은 변경 사항 {{count}}개가 사라져요. 남기려면 인터넷에 먼저 연결해 주세요.',
  deleteData: '내 데이터 삭제',
  deleteTitle: '모든 데이터를 삭제할까요?',
  deleteMessage:
    '레시피, 냉장고, 식단, 요리일기와 사진이 모두 지워지고 모든 기기에서 로그아웃돼요. 되돌릴 수 없어요.',
  deleteConfirm: '모두 삭제',
  activity: {
    title: '활동 내역',
    imports: '가져오기',
    posts: '게시물',
    likes: '좋아요',
    feedback: '의견',
    noPostsTitle: '아직 공개한 기록이 없어요',
    noPostsMessage: '피드에 공개한 요리 기록이 여기에 모여요.',
  },
  feedback: {
    send: '의견 보내기',
    prompt: '어떤 이야기든 들려주세요',
    categories: {
      idea: '제안',
      import: '가져오기 오류',
      bug: '앱 오류',
      other: '기타',
    },
    text: '내용',
    placeholder: '레시피에 관한 내용이라면 링크도 함께 적어 주세요.',
    textRequired: '내용을 입력해 주세요.',
    submit: '보내기',
    sent: '소중한 의견 고마워요.',
    emptyTitle: '아직 보낸 의견이 없어요',
    emptyMessage: '불편한 점이나 바라는 점을 알려 주세요.',
  },
  permissions: {
    title: '접근 권한',
    introduction:
      '모두 선택 권한이에요.\n허용하지 않아도 소쿠리를 쓸 수 있어요.',
    allow: '{{name}} 허용하기',
    camera: {
      title: '카메라',
      purpose: '레시피나 만든 요리를 찍을 때 써요.',
    },
    photos: {
      title: '사진',
      purpose:
        '요리 기록이나 레시피 사진을 고를 때 써요. 직접 고른 사진만 볼 수 있어요.',
    },
    notifications: {
      title: '알림',
      purpose: '식사 알림, 요리 타이머, 레시피 추천에 써요.',
    },
    status: {
      undetermined: '요청 전',
      granted: '허용됨',
      limited: '일부 허용',
      denied: '허용 안 함',
      unavailable: '사용할 수 없음',
    },
  },
  privacy: {
    title: '개인정보 안내',
    stored: {
      title: '보관하는 정보',
      body: '이메일 주소, 소셜 로그인 ID(사용하는 경우), 닉네임, 설정, 그리고 직접 남긴 레시피, 가져오기 내역, 냉장고, 식단, 선호 브랜드, 마트에서 연 검색어, 요리일기, 사진, 좋아요, 신고, 차단, 의견을 보관해요. IP 주소는 반복되는 로그인 시도를 막는 데만 잠시 써요.',
    },
    visible: {
      title: '다른 사람에게 보이는 정보',
      body: '직접 공개한 요리 기록만 닉네임, 연결된 레시피와 함께 보여요. 레시피의 원본 링크와 대표 사진도 보이고, 사진으로 가져온 레시피는 그 사진이 대표 사진이에요. 운영자는 신고된 게시물과 보내 주신 의견을 닉네임과 함께 볼 수 있어요. 이메일 주소는 다른 사용자에게 보이지 않아요.',
    },
    imports: {
      title: '레시피를 가져오는 방법',
      body: '소쿠리 서버가 링크를 직접 열어 읽어요. 링크, 글, 사진을 외부 AI 서비스로 보내지 않고, 내려받은 영상은 읽은 뒤 바로 지워요.',
    },
    photos: {
      title: '사진',
      body: '사진을 저장하기 전에 위치 정보를 비롯한 부가 정보를 모두 지워요.',
    },
    thirdParties: {
      title: '광고와 추적 없음',
      body: '광고나 이용 분석 도구를 쓰지 않아요. 장을 볼 때 마트에는 검색어만 전달되고, 알림은 휴대폰 안에서만 예약돼요.',
    },
    deletion: {
      title: '내보내기와 삭제',
      body: '내 정보에서 언제든 전부 내보낼 수 있어요. 삭제하면 바로 로그아웃되고 게시물이 내려가며, 나머지도 30일 안에 지워져요. 임의의 ID와 삭제 날짜만 남아요. 다른 사람이 저장해 간 레시피는 그 사람에게 남아요.',
    },
  },
  credits: {
    title: '데이터 출처와 라이선스',
    rda: {
      title: '국내 식품 영양 정보',
      body: '출처: 농촌진흥청, 국가표준식품성분 DB 10.4 (공공누리 제1유형)',
    },
    usda: {
      title: '해외 식품 영양 정보',
      body: '출처: 미국 농무부(USDA), FoodData Central (퍼블릭 도메인)',
    },
    products: {
      title: '제품과 브랜드',
      body: '출처: 식품의약품안전처 식품영양성분 DB(가공식품), 한국소비자원 참가격. 상표의 권리는 각 회사에 있어요.',
    },
    illustrations: {
      title: '일러스트와 아이콘',
      body: 'Fluent Emoji, © Microsoft Corporation (MIT 라이선스). Pictogrammers의 Material Design Icons (Apache 2.0 라이선스)',
    },
    fonts: {
      title: '글꼴',
      body: 'Pretendard, © 길형진 (SIL 오픈 폰트 라이선스 1.1)',
    },
    speech: {
      title: '글자와 음성 인식',
      body: 'Tesseract, Kiwi, sherpa-onnx (Apache 2.0 라이선스). FunAudioLLM의 SenseVoice-Small (FunASR 모델 라이선스)',
    },
    software: {
      title: '오픈소스 소프트웨어',
      body: 'React Native, Django를 비롯한 여러 오픈소스 프로젝트를 각각의 라이선스에 따라 사용해요.',
    },
  },
};
