/** The links that server/dev/samples replays. */
export const SAMPLE_LINKS = {
  youtube: 'https://youtube.com/shorts/sokuri-stew',
  instagram: 'https://www.instagram.com/reel/sokuriPasta/',
  tiktok: 'https://www.tiktok.com/@sokuri.kitchen/video/7000000000000000001',
  naverBlog: 'https://blog.naver.com/sokuri_kitchen/220000000001',
};

export const LINK_WITHOUT_STEPS = 'https://youtube.com/shorts/sokuri-fail';
export const BLOCKED_LINK = 'https://youtube.com/shorts/sokuri-deny';
