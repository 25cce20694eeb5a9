// Import this first in a test file to run the real speech and audio adapters over scripted modules.
import { resetAudioSession } from "./audioSession";
import { resetNativeRecognition } from "./recognitionService";
import { resetNativeAudio } from "./scriptedAudio";
import { resetNativeNetwork } from "./scriptedNetwork";
import { resetNativeSpeech } from "./scriptedSpeech";

jest.mock("expo-audio", () => jest.requireActual("./scriptedAudio"));
jest.mock("expo-network", () => jest.requireActual("./scriptedNetwork"));
jest.mock("expo-speech", () => jest.requireActual("./scriptedSpeech"));
jest.mock("expo-speech-recognition", () => jest.requireActual("./scriptedSpeechRecognition"));

beforeEach(() => {
  resetAudioSession();
  resetNativeAudio();
  resetNativeNetwork();
  resetNativeRecognition();
  resetNativeSpeech();
});
