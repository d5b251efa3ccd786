import { common } from "./strings/common";
import { dates } from "./strings/dates";
import { entry } from "./strings/entry";
import { errors } from "./strings/errors";
import { scales } from "./strings/scales";
import { shell } from "./strings/shell";
import { stickers } from "./strings/stickers";
import { storage } from "./strings/storage";
import { today } from "./strings/today";

export const SECTIONS = {
  common,
  dates,
  entry,
  errors,
  scales,
  shell,
  stickers,
  storage,
  today,
};
