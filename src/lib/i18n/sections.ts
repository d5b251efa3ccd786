import { backup } from "./strings/backup";
import { calendar } from "./strings/calendar";
import { common } from "./strings/common";
import { dates } from "./strings/dates";
import { day } from "./strings/day";
import { diary } from "./strings/diary";
import { entry } from "./strings/entry";
import { errors } from "./strings/errors";
import { lock } from "./strings/lock";
import { month } from "./strings/month";
import { reminder } from "./strings/reminder";
import { scales } from "./strings/scales";
import { settings } from "./strings/settings";
import { shell } from "./strings/shell";
import { stickers } from "./strings/stickers";
import { storage } from "./strings/storage";
import { suggestions } from "./strings/suggestions";
import { tasks } from "./strings/tasks";
import { today } from "./strings/today";
import { versions } from "./strings/versions";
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
  versions,
  lock,
  reminder,
  suggestions,
  month,
  day,
};
