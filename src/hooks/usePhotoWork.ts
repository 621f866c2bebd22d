export function usePhotoWork(): void {}
