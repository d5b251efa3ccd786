import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { CopyFolder, Files, OutgoingFile, PickedFile } from "../backup/files";
import { isDay } from "../dates";
import { withSystemPrompt } from "./system-prompt";

const EXPORTS = "exports";
// On Android expo-document-picker copies each picked file here and never removes it.
const PICKED = "DocumentPicker";
// The iOS build keeps the folder of this name out of iCloud backups.
const SAFETY_COPY = "safety-copy";

let isPicking = false;

// A move that overwrites deletes its target first, so each copy takes a new name: its day.
const copyFolder: CopyFolder = {
  day: () =>
    copyFiles()
      .map(({ name }) => name.replace(/\.json$/, ""))
      .filter(isDay)
      .sort()
      .at(-1),
  read: (day) => new File(safetyCopyFolder(), `${day}.json`).bytes(),
  write(day, bytes) {
    const file = writeInto(safetyCopyFolder(), "next.tmp", bytes);
    file.rename(`${day}.json`);
    for (const other of copyFiles()) if (other.name !== `${day}.json`) other.delete();
  },
  // The folder stays, since its exclusion from backups would go with it.
  remove: () => copyFiles().forEach((file) => file.delete()),
};

export const deviceFiles: Files = {
  share,
  saveToFolder: Platform.OS === "android" ? saveToFolder : undefined,
  pick,
  clearCache() {
    for (const name of [EXPORTS, PICKED]) removeIfThere(new Directory(Paths.cache, name));
    if (Platform.OS === "ios") pickerInboxes().forEach(removeIfThere);
  },
  copyFolder,
};

// The file stays until the next start: the receiving app may read it after the sheet has closed.
async function share(files: readonly OutgoingFile[]): Promise<boolean> {
  for (const { name, mimeType, bytes } of files) {
    const { uri } = writeInto(new Directory(Paths.cache, EXPORTS), name, bytes);
    await withSystemPrompt(() => shareAsync(uri, { mimeType, dialogTitle: name }));
  }
  // Neither platform tells a cancelled sheet from a used one.
  return true;
}

async function saveToFolder(files: readonly OutgoingFile[]): Promise<boolean> {
  const folder = await withSystemPrompt(() => Directory.pickDirectoryAsync()).catch(
    (error: { code?: string }) => {
      if (error.code !== "ERR_PICKER_CANCELLED") throw error;
    },
  );
  if (!folder) return false;
  for (const { name, mimeType, bytes } of files) fill(folder.createFile(name, mimeType), bytes);
  return true;
}

async function pick(): Promise<PickedFile | undefined> {
  // A second pick throws while the first is open, as after a double tap.
  if (isPicking) return undefined;
  isPicking = true;
  const options = {
    // Android's providers label JSON in many ways, so no type is ruled out.
    type: "*/*",
    // The iOS picker has made a copy already, and would leave it behind after making a second.
    copyToCacheDirectory: Platform.OS !== "ios",
  };
  const { assets } = await withSystemPrompt(() => getDocumentAsync(options)).finally(
    () => (isPicking = false),
  );
  if (!assets?.[0]) return undefined;
  const file = new File(assets[0].uri);
  return { size: file.size, read: () => file.bytes(), discard: () => removeIfThere(file) };
}

/** Where iOS puts its copy of a picked file. */
function pickerInboxes(): (File | Directory)[] {
  const temporary = new Directory(Paths.document.parentDirectory, "tmp");
  return temporary.exists ? temporary.list().filter(({ name }) => name.endsWith("-Inbox")) : [];
}

function safetyCopyFolder(): Directory {
  return new Directory(Paths.document, SAFETY_COPY);
}

function copyFiles(): (File | Directory)[] {
  const folder = safetyCopyFolder();
  return folder.exists ? folder.list() : [];
}

function writeInto(folder: Directory, name: string, bytes: Uint8Array): File {
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  fill(file, bytes);
  return file;
}

/** Writes all of the bytes or leaves no file, so that half a backup is never taken for one. */
function fill(file: File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
    // Android writes to a channel once, and a nearly full disk can take less without an error.
    if (file.uri.startsWith("file:") && file.size !== bytes.length) throw new Error("Short write");
  } catch (error) {
    removeIfThere(file);
    throw error;
  }
}

function removeIfThere(item: File | Directory): void {
  if (item.exists) item.delete();
}
