import { create } from 'zustand';
import type { TaskProgress } from './task';

const REPAINT_INTERVAL_MS = 250;

/** Progress of one kind of task, published a few times a second at most. */
export function createProgressStore() {
  const useProgress = create<TaskProgress | null>(() => null);
  let latestProgress: TaskProgress | null = null;
  let isPublishScheduled = false;

  function publishProgress() {
    isPublishScheduled = false;
    useProgress.setState(latestProgress, true);
  }

  function reportProgress(progress: TaskProgress) {
    latestProgress = progress;
    if (isPublishScheduled) return;
    isPublishScheduled = true;
    setTimeout(publishProgress, REPAINT_INTERVAL_MS);
  }

  /** Clears the progress and returns the `onProgress` callback for a new task. */
  function startReporting() {
    latestProgress = null;
    publishProgress();
    return reportProgress;
  }

  return { useProgress, startReporting };
}
