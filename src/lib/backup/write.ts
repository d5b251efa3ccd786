import { SIZE_LIMIT, type Backup } from "./format";
import { between, inSteps, type OnProgress } from "./progress";

const RECORDS_A_STEP = 50;

/** Each record as UTF-8 JSON. */
type Lines = Record<"entries" | "drafts" | "tasks", Uint8Array[]>;

/**
 * A backup as UTF-8 JSON with one record on each line, which a person can read and compare. The keys
 * of `heading` join the first line.
 */
export async function writeBackup(
  backup: Backup,
  onProgress?: OnProgress,
  heading = {},
): Promise<Uint8Array<ArrayBuffer>> {
  return joined(piecesOf(backup, await linesOf(backup, onProgress), heading));
}

/** One file, unless import would refuse it for its size: then several, each a backup of its own. */
export async function writeWithinLimit(
  backup: Backup,
  onProgress?: OnProgress,
  limit = SIZE_LIMIT,
): Promise<Uint8Array<ArrayBuffer>[]> {
  function filesOf(lines: Lines): Uint8Array<ArrayBuffer>[] {
    const pieces = piecesOf(backup, lines);
    const count = lines.entries.length + lines.drafts.length + lines.tasks.length;
    if (sizeOf(pieces) <= limit || count <= 1) return [joined(pieces)];
    const half = Math.ceil(count / 2);
    return [...filesOf(slice(lines, 0, half)), ...filesOf(slice(lines, half, count))];
  }
  return filesOf(await linesOf(backup, onProgress));
}

/** A range of the records, counted through the entries, then the drafts, then the tasks. */
function slice({ entries, drafts, tasks }: Lines, start: number, end: number): Lines {
  function partOf(lines: Uint8Array[], offset: number): Uint8Array[] {
    return lines.slice(Math.max(0, start - offset), Math.max(0, end - offset));
  }
  return {
    entries: partOf(entries, 0),
    drafts: partOf(drafts, entries.length),
    tasks: partOf(tasks, entries.length + drafts.length),
  };
}

async function linesOf(
  { entries, drafts, tasks }: Backup,
  onProgress?: OnProgress,
): Promise<Lines> {
  return {
    entries: await encodeEach(entries, between(onProgress, 0, 0.9)),
    drafts: await encodeEach(Object.entries(drafts).map(([date, draft]) => ({ date, ...draft }))),
    tasks: await encodeEach(tasks, between(onProgress, 0.9, 1)),
  };
}

async function encodeEach(
  records: readonly object[],
  onProgress?: OnProgress,
): Promise<Uint8Array[]> {
  const encoder = new TextEncoder();
  const lines: Uint8Array[] = [];
  await inSteps(records.length, RECORDS_A_STEP, onProgress, (start, end) => {
    for (const record of records.slice(start, end)) {
      lines.push(encoder.encode(JSON.stringify(record)));
    }
  });
  return lines;
}

function piecesOf(backup: Backup, { entries, drafts, tasks }: Lines, extra = {}): Uint8Array[] {
  const { app, schemaVersion, exportedAt, calendarPrefs, settings } = backup;
  const encoder = new TextEncoder();
  const comma = encoder.encode(",\n");
  const heading = JSON.stringify({ app, schemaVersion, exportedAt, ...extra }).slice(0, -1);
  const ending = JSON.stringify({ calendarPrefs, settings }).slice(1);

  function listed(lines: readonly Uint8Array[]): Uint8Array[] {
    return lines.flatMap((line, index) => (index === 0 ? [line] : [comma, line]));
  }

  return [
    encoder.encode(`${heading},\n"entries":[\n`),
    ...listed(entries),
    ...(drafts.length > 0 ? [encoder.encode('\n],\n"drafts":[\n'), ...listed(drafts)] : []),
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
