import type { Clock } from "@/src/domain/Clock";
import type { RandomSource } from "@/src/domain/random";

import type { AudioPlayer } from "./audio/AudioPlayer";
import type { Microphone } from "./audio/Microphone";
import type { DatabaseFactory } from "./database/SqlDatabase";
import type { Device } from "./device/Device";
import type { BundledAsset, FileStore } from "./files/FileStore";
import type { FileTransfer } from "./files/FileTransfer";
import type { FlagStore } from "./flags/FlagStore";
import type { HttpClient } from "./network/HttpClient";
import type { Network } from "./network/Network";
import type { Recognizer } from "./speech/Recognizer";
import type { Speaker } from "./speech/Speaker";

/** Everything that the app needs from its host. An entry point passes one to `<App>`. */
export type AppPlatform = {
  speaker: Speaker;
  recognizer: Recognizer;
  microphone: Microphone;
  audioPlayer: AudioPlayer;
  databases: DatabaseFactory;
  files: FileStore;
  fileTransfer: FileTransfer;
  flags: FlagStore;
  contentAsset: BundledAsset;
  dictionaryAsset: BundledAsset;
  http: HttpClient;
  network: Network;
  /** Null when the build has no update source. */
  manifestUrl: string | null;
  computeSha256(bytes: Uint8Array): Promise<string>;
  appVersion: string;
  device: Device;
  clock: Clock;
  random: RandomSource;
};
