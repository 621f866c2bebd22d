export function useNotificationWork(): void {}
