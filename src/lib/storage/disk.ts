import type { Storage } from "../ports";
import { isOurs, pendingKey, readLayout, rescueKey, valueKey, type Place } from "./keys";
import { toParts } from "./parts";

/** Documents to write, by name. `null` removes one. */
export type Changes = ReadonlyMap<string, unknown>;

export type Disk = Awaited<ReturnType<typeof openDisk>>;

/** Named JSON documents on async-storage, where any set of changes is all or nothing. */
export async function openDisk(storage: Storage) {
  const { places, litter, rescues, ...layout } = readLayout(await storage.getAllKeys());
  let { lastRevision } = layout;

  function read(name: string): Promise<string[]> {
    return readKeys(places.get(name)?.keys ?? []);
  }

  function readKeys(keys: readonly string[]): Promise<string[]> {
    return Promise.all(
      keys.map(async (key) => {
        const text = await storage.getItem(key);
        // iOS answers null for a listed key whose file it cannot open.
        if (text === null) throw new Error(`No value for ${key}`);
        return text;
      }),
    );
  }

  async function write(changes: Changes): Promise<void> {
    await sweep();
    const encoded = [...changes].map(([name, value]) => ({
      name,
      isRemoval: value === null,
      parts: toParts(value),
    }));
    const [only] = encoded;
    if (only && encoded.length === 1 && fitsOneKey(only)) await writeInPlace(only);
    else await writeRevision(encoded);
  }

  function fitsOneKey({ name, parts }: Encoded): boolean {
    return parts.length === 1 && (places.get(name)?.keys.length ?? 1) === 1;
  }

  async function writeInPlace({ name, isRemoval, parts }: Encoded): Promise<void> {
    const revision = places.get(name)?.revision ?? 0;
    const key = valueKey(name, revision, 0);
    if (isRemoval) {
      await storage.removeItem(key);
      places.delete(name);
    } else {
      await storage.setItem(key, parts.join(""));
      places.set(name, { revision, keys: [key] });
    }
  }

  // New keys are written beside the old ones under a marker. Removing the marker is the commit.
  async function writeRevision(documents: readonly Encoded[]): Promise<void> {
    const revision = ++lastRevision;
    const written = new Map<Encoded, Place>();
    try {
      await storage.setItem(pendingKey(revision), "true");
      for (const document of documents) {
        const place: Place = { revision, keys: [] };
        written.set(document, place);
        for (const [index, part] of document.parts.entries()) {
          const key = valueKey(document.name, revision, index);
          place.keys.push(key);
          await storage.setItem(key, part);
        }
      }
      await storage.removeItem(pendingKey(revision));
    } catch (error) {
      litter.push(...[...written.values()].flatMap((place) => place.keys), pendingKey(revision));
      await sweep().catch(() => undefined);
      throw error;
    }

    for (const [{ name, isRemoval }, place] of written) {
      litter.push(...(places.get(name)?.keys ?? []), ...(isRemoval ? place.keys : []));
      if (isRemoval) places.delete(name);
      else places.set(name, place);
    }
    // The change is safe already; the next write takes over whatever is left.
    await sweep().catch(() => undefined);
  }

  async function sweep(): Promise<void> {
    for (const key of [...litter]) {
      await storage.removeItem(key);
      litter.shift();
    }
  }

  /** Copies a document's raw text aside. */
  async function rescue(name: string): Promise<void> {
    for (const text of await read(name)) {
      let serial = 0;
      while (rescues.some(({ key }) => key === rescueKey(name, serial))) serial++;
      const key = rescueKey(name, serial);
      await storage.setItem(key, text);
      rescues.push({ name, key });
    }
  }

  return {
    names: () => [...places.keys()],
    rescuedNames: () => [...new Set(rescues.map(({ name }) => name))],
    readRescued: (name: string) =>
      readKeys(rescues.filter((copy) => copy.name === name).map(({ key }) => key)),
    read,
    write,
    rescue,
    sweep,
  };
}

/** Removes every key of the app. It writes nothing, so it works on a full disk. */
export async function eraseDisk(storage: Storage): Promise<void> {
  await (await openDisk(storage)).sweep();
  for (const key of (await storage.getAllKeys()).filter(isOurs)) await storage.removeItem(key);
}

type Encoded = { name: string; isRemoval: boolean; parts: string[] };
