import type { Stamp } from "../dates";
import type { Version } from "../records/version";
import type { Disk } from "../storage/disk";
import type { Damage } from "./damage";
import type { Data } from "./data";
import { loadDocument, splitName, withOwnCollections } from "./documents";

type Loaded = {
  data: Data;
  damage: Damage;
  /** A later release wrote some of it. */
  isNewer: boolean;
  /** What migrations had no other place for. */
  setAside: Version[];
};

/** Reads the named documents on top of what is already loaded. */
export async function loadDocuments(
  disk: Disk,
  names: readonly string[],
  base: { data: Data; damage: Damage },
  now: Stamp,
): Promise<Loaded> {
  const texts = await Promise.all(names.map((name) => disk.read(name).catch(() => undefined)));
  // Copied by hand: immer would walk every record that is put into a draft.
  const data = withOwnCollections(base.data);
  const damage = { ...base.damage };
  const loaded: Loaded = { data, damage, isNewer: false, setAside: [] };
  names.forEach((name, index) => {
    const parts = texts[index];
    const verdict = parts
      ? loadDocument(data, name, parts, {
          now,
          setAside: (draft) => loaded.setAside.push({ date: splitName(name).key, draft }),
        })
      : "unreadable";
    if (verdict === "newer") loaded.isNewer = true;
    else if (verdict === "sound") delete damage[name];
    else damage[name] = verdict;
  });
  return loaded;
}
