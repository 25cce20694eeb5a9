import { createAudioCoordinator } from "@/src/services/audio/audioCoordinator";
import { waitForDelay } from "@/src/services/audio/waitForDelay";

test("starts an activity only after cancelling the previous one and waiting for it", async () => {
  const audio = createAudioCoordinator();
  const events: string[] = [];
  audio.startActivity(async (signal) => {
    await waitForDelay(600_000, signal);
    events.push("first ended");
  });

  await audio.startActivity(async () => events.push("second started")).result;

  expect(events).toEqual(["first ended", "second started"]);
});

test("cancelling a superseded activity leaves the current one running", async () => {
  const audio = createAudioCoordinator();
  const first = audio.startActivity((signal) => waitForDelay(600_000, signal));
  const second = audio.startActivity(async (signal) => signal);

  first.cancel();

  expect((await second.result).aborted).toBe(false);
});

test("runs the next activity after one rejects", async () => {
  const audio = createAudioCoordinator();
  await audio.startActivity(() => Promise.reject(new Error("failed"))).result.catch(() => {});

  expect(await audio.startActivity(async () => "completed").result).toBe("completed");
});
