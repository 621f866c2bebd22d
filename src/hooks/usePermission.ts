import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Permission, PermissionStatus } from '../device/types/core';

export type PermissionName = 'camera' | 'photos' | 'notifications';

/** `status` is undefined until read, and is read again when the user returns from the system settings. */
export function usePermission(name: PermissionName, permission: Permission) {
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permission.getStatus(),
    networkMode: 'always',
  });
  const requestPermission = useCallback(async (): Promise<PermissionStatus> => {
    const answer = await permission.request();
    queryClient.setQueryData(['permission', name], answer);
    return answer;
  }, [name, permission, queryClient]);
  return { status, requestPermission };
}
