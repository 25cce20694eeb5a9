import PQueue from "p-queue";

/** Speaking, playing or recording. It must settle promptly once `signal` aborts. */
export type AudioActivity<Result> = (signal: AbortSignal) => Promise<Result>;

type RunningActivity<Result> = {
  result: Promise<Result>;
  cancel(): void;
};

export type AudioCoordinator = {
  /** Cancels the current activity, waits for it to release the audio session, then runs `activity`. */
  startActivity<Result>(activity: AudioActivity<Result>): RunningActivity<Result>;
  cancelCurrentActivity(): void;
};

export function createAudioCoordinator(): AudioCoordinator {
  const queue = new PQueue({ concurrency: 1 });
  let currentController: AbortController | null = null;

  return {
    startActivity<Result>(activity: AudioActivity<Result>): RunningActivity<Result> {
      currentController?.abort();
      const controller = new AbortController();
      currentController = controller;
      return {
        result: queue.add(() => activity(controller.signal)),
        cancel: () => controller.abort(),
      };
    },
    cancelCurrentActivity: () => currentController?.abort(),
  };
}
