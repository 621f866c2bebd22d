import type { ImportJob } from '../services/types';
import { isVideoPlatform } from './recipeSource';

type ImportStage = Exclude<ImportJob['status'], 'failed'>;

const STAGES: ImportStage[] = [
  'queued',
  'fetching',
  'transcribing',
  'extracting',
  'done',
];

export function isImportRunning({ status }: ImportJob): boolean {
  return status !== 'done' && status !== 'failed';
}

/** Only a video is transcribed. */
export function getImportStages({ platform }: ImportJob): ImportStage[] {
  return STAGES.filter(
    stage => stage !== 'transcribing' || isVideoPlatform(platform),
  );
}

export function getStageState(
  { status }: ImportJob,
  stage: ImportStage,
): 'complete' | 'current' | 'upcoming' {
  if (status === 'done') {
    return 'complete';
  }
  if (stage === status) {
    return 'current';
  }
  return STAGES.indexOf(stage) < STAGES.findIndex(other => other === status)
    ? 'complete'
    : 'upcoming';
}

/** From 0 to 1. */
export function getImportProgress(job: ImportJob): number {
  const stages = getImportStages(job);
  return (
    stages.filter(stage => getStageState(job, stage) !== 'upcoming').length /
    stages.length
  );
}
