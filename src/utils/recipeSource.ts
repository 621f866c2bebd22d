import type { Platform } from '../services/types';

type SourceName = Platform | 'naverBlog' | 'manual';

export function getSourceName({
  platform,
  sourceUrl,
}: {
  platform: Platform | null;
  sourceUrl: string | null;
}): SourceName {
  return /^https:\/\/(m\.)?blog\.naver\.com\//.test(sourceUrl ?? '')
    ? 'naverBlog'
    : (platform ?? 'manual');
}

export function isVideoPlatform(platform: Platform | null): boolean {
  return platform?.startsWith('shortVideo') ?? false;
}
