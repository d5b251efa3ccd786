import { SIZE_LIMIT, type Backup } from "./format";
import { between, inSteps, type Pace } from "./pace";

const RECORDS_A_STEP = 50;

/** Each record as UTF-8 JSON. */
type Lines = Record<"entries" | "tasks", Uint8Array[]>;

/** A backup as UTF-8 JSON with one record on each line, which a person can read and compare. */
export async function writeBackup(backup: Backup, pace?: Pace): Promise<Uint8Array<ArrayBuffer>> {
  return joined(piecesOf(backup, await linesOf(backup, pace)));
}

/** One file, unless import would refuse it for its size: then several, each a backup of its own. */
export async function writeWithinLimit(
  backup: Backup,
  pace?: Pace,
  limit = SIZE_LIMIT,
): Promise<Uint8Array<ArrayBuffer>[]> {
  function filesOf({ entries, tasks }: Lines): Uint8Array<ArrayBuffer>[] {
    const pieces = piecesOf(backup, { entries, tasks });
    if (sizeOf(pieces) <= limit || entries.length + tasks.length <= 1) return [joined(pieces)];
    const [entryCut, taskCut] = [Math.ceil(entries.length / 2), Math.floor(tasks.length / 2)];
    return [
      ...filesOf({ entries: entries.slice(0, entryCut), tasks: tasks.slice(0, taskCut) }),
      ...filesOf({ entries: entries.slice(entryCut), tasks: tasks.slice(taskCut) }),
    ];
  }
  return filesOf(await linesOf(backup, pace));
}

async function linesOf({ entries, tasks }: Backup, pace?: Pace): Promise<Lines> {
  return {
    entries: await encodeEach(entries, between(pace, 0, 0.9)),
    tasks: await encodeEach(tasks, between(pace, 0.9, 1)),
  };
}

async function encodeEach(records: readonly object[], pace?: Pace): Promise<Uint8Array[]> {
  const encoder = new TextEncoder();
  const lines: Uint8Array[] = [];
  await inSteps(records.length, RECORDS_A_STEP, pace, (start, end) => {
    for (const record of records.slice(start, end)) {
      lines.push(encoder.encode(JSON.stringify(record)));
    }
  });
  return lines;
}

function piecesOf(backup: Backup, { entries, tasks }: Lines): Uint8Array[] {
  const { app, schemaVersion, exportedAt, calendarPrefs, settings } = backup;
  const encoder = new TextEncoder();
  const comma = encoder.encode(",\n");
  const heading = JSON.stringify({ app, schemaVersion, exportedAt }).slice(0, -1);
  const ending = JSON.stringify({ calendarPrefs, settings }).slice(1);

  function listed(lines: readonly Uint8Array[]): Uint8Array[] {
    return lines.flatMap((line, index) => (index === 0 ? [line] : [comma, line]));
  }

  return [
    encoder.encode(`${heading},\n"entries":[\n`),
    ...listed(entries),
    encoder.encode('\n],\n"tasks":[\n'),
    ...listed(tasks),
    encoder.encode(`\n],\n${ending}\n`),
  ];
}

function sizeOf(pieces: readonly Uint8Array[]): number {
  return pieces.reduce((sum, piece) => sum + piece.length, 0);
}

function joined(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sizeOf(pieces));
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
}
