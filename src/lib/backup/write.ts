import { SIZE_LIMIT, type Backup } from "./format";
import { between, inSteps, type Pace } from "./pace";

const RECORDS_A_STEP = 50;

/** A backup as UTF-8 JSON with one record on each line, which a person can read and compare. */
export async function writeBackup(backup: Backup, pace?: Pace): Promise<Uint8Array<ArrayBuffer>> {
  const { entries, tasks, calendarPrefs, settings, ...heading } = backup;
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];

  function add(text: string) {
    chunks.push(encoder.encode(text));
  }

  async function addList(name: string, records: readonly object[], listPace?: Pace) {
    add(`"${name}":[`);
    await inSteps(records.length, RECORDS_A_STEP, listPace, (start, end) => {
      const lines = records.slice(start, end).map((record) => JSON.stringify(record));
      add(`${start === 0 ? "" : ","}\n${lines.join(",\n")}`);
    });
    add("\n],\n");
  }

  add(`${JSON.stringify(heading).slice(0, -1)},\n`);
  await addList("entries", entries, between(pace, 0, 0.9));
  await addList("tasks", tasks, between(pace, 0.9, 1));
  await addList("calendarPrefs", calendarPrefs);
  add(`"settings":${JSON.stringify(settings)}}\n`);
  return joined(chunks);
}

/** One file, unless import would refuse it for its size: then several, each a backup of its own. */
export async function writeWithinLimit(
  backup: Backup,
  pace?: Pace,
  limit = SIZE_LIMIT,
): Promise<Uint8Array<ArrayBuffer>[]> {
  const bytes = await writeBackup(backup, pace);
  const { entries, tasks } = backup;
  if (bytes.length <= limit || entries.length + tasks.length <= 1) return [bytes];

  const [entryCut, taskCut] = [Math.ceil(entries.length / 2), Math.floor(tasks.length / 2)];
  const first = { ...backup, entries: entries.slice(0, entryCut), tasks: tasks.slice(0, taskCut) };
  const second = { ...backup, entries: entries.slice(entryCut), tasks: tasks.slice(taskCut) };
  return [
    ...(await writeWithinLimit(first, between(pace, 0, 0.5), limit)),
    ...(await writeWithinLimit(second, between(pace, 0.5, 1), limit)),
  ];
}

function joined(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
