export type Result<Value, Cause> = { ok: true; value: Value } | { ok: false; error: Cause };

export function ok<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function fail<const Cause>(error: Cause): Result<never, Cause> {
  return { ok: false, error };
}
