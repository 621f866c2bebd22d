import { useQueryClient } from '@tanstack/react-query';

import { usePullState } from '../../hooks/useRecords';
import type { Entity } from '../../services/syncService';

/** Pulls `entity` again, along with whatever else may have failed for the same reason. */
export function useRetrySync(entity: Entity): () => void {
  const queryClient = useQueryClient();
  const { pullChanges } = usePullState(entity);
  return () => Promise.all([pullChanges(), queryClient.invalidateQueries()]);
}
