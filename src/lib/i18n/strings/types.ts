import type { en } from "./en";

type English = typeof en;

/** Japanese has only `other`. */
type Plural = { one?: string; other: string };

/** One language. A key that it lacks, or has and English does not, is a type error. */
export type Strings = {
  [Section in keyof English]: {
    [Key in keyof English[Section]]: English[Section][Key] extends string ? string : Plural;
  };
};

/** Such as `common.save`. */
export type StringKey = {
  [Section in keyof English]: `${Section}.${keyof English[Section] & string}`;
}[keyof English];
