import type { FileTransfer, PickedFile } from "@/src/platform/files/FileTransfer";

/** A test scripts the picker by assigning `pickedFile`. Null cancels it. */
type FakeFileTransfer = FileTransfer & {
  sharedFiles: { fileName: string; text: string }[];
  pickedFile: PickedFile | null;
};

export function createPickedFile(text: string) {
  return {
    sizeBytes: Buffer.byteLength(text),
    readText: jest.fn(async () => text),
    deleteCopy: jest.fn(),
  };
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const fileTransfer: FakeFileTransfer = {
    sharedFiles: [],
    pickedFile: null,
    async shareJsonFile(fileName, bytes) {
      fileTransfer.sharedFiles.push({ fileName, text: Buffer.from(bytes).toString() });
    },
    pickJsonFile: async () => fileTransfer.pickedFile,
  };
  return fileTransfer;
}
