import { backup } from "./strings/backup";
import { calendar } from "./strings/calendar";
import { common } from "./strings/common";
import { dates } from "./strings/dates";
import { diary } from "./strings/diary";
import { entry } from "./strings/entry";
import { errors } from "./strings/errors";
import { scales } from "./strings/scales";
import { settings } from "./strings/settings";
import { shell } from "./strings/shell";
import { stickers } from "./strings/stickers";
import { storage } from "./strings/storage";
import { tasks } from "./strings/tasks";
import { today } from "./strings/today";
import { widgets } from "./strings/widgets";

export const SECTIONS = {
  backup,
  calendar,
  common,
  dates,
  diary,
  entry,
  errors,
  scales,
  settings,
  shell,
  stickers,
  storage,
  tasks,
  today,
  widgets,
};
