import { upcoming } from "@/lib/live/calendar";

import { systemCalendar } from "../fakes/calendar";
import { launch, setAppState } from "./app";

test("upcoming events follow the permission and the system calendar on each return", async () => {
  await launch();
  expect(upcoming.get()).toEqual({ access: "missing", events: [] });

  systemCalendar.permission = "granted";
  systemCalendar.add({ title: "Dentist", start: "2027-01-28T10:00", end: "2027-01-28T11:00" });
  systemCalendar.add({ title: "Trip", start: "2027-01-20", end: "2027-01-27" });
  systemCalendar.add({ title: "Too late", start: "2027-02-27" });
  await setAppState("active");
  const expected = { access: "granted", events: [{ title: "Trip" }, { title: "Dentist" }] };
  expect(upcoming.get()).toMatchObject(expected);

  systemCalendar.fails = (name) => name === "getEventsAsync";
  await setAppState("active");
  expect(upcoming.get()).toMatchObject(expected);
});
