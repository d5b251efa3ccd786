import { PixelRatio } from "react-native";

import { groupByMonth } from "@/lib/records/months";
import { defaultSettings } from "@/lib/records/settings";
import { groupByPage } from "@/lib/records/task-pages";
import { badgeSvg, stickerSvg } from "@/lib/stickers/art";
import { emptyData } from "@/lib/store/data";
import { PALETTES } from "@/lib/theme";
import { buildSnapshot } from "@/lib/widgets/build";
import { WIDGET_KINDS } from "@/lib/widgets/kinds";

import { entryOf } from "../../scripts/samples/entries";
import { taskOf } from "../../scripts/samples/tasks";
import { phone } from "../fakes/phone";
import { homeScreen, nodesOf } from "../fakes/widgets";
import { drawing, isAndroid, placeWidgets, runWidgetTask, shown } from "../screens/home-screen";

function storeSnapshot(stickerId = "rain") {
  const data = {
    ...emptyData(defaultSettings("en")),
    entries: groupByMonth([entryOf("2027-01-27", { summary: "Rainy but calm", stickerId })]),
    tasks: groupByPage(
      [..."abcd"].map((title, order) => taskOf({ id: title, title, order, list: "today" })),
    ),
  };
  const event = {
    title: "Choir",
    color: "#1BADF8",
    firstDay: "2027-01-27",
    allDay: true,
    end: Infinity,
  };
  const snapshot = buildSnapshot({
    state: { status: "ready", data, damage: {} },
    calendar: { access: "granted", events: [event] },
    now: Date.now(),
    zone: phone.zone,
    region: { locales: ["en-GB"], weekStart: 1, uses24Hours: true },
  });
  phone.storage.values.set("widget-snapshot", JSON.stringify(snapshot));
}

function propsOf(kind, name: string) {
  return nodesOf(drawing(kind).light).flatMap(({ props }) => props[name] ?? []);
}

(isAndroid ? describe : describe.skip)("Android's background task", () => {
  beforeEach(placeWidgets);

  test.each(["WIDGET_ADDED", "WIDGET_UPDATE", "WIDGET_RESIZED"])(
    "draws on %s, and writes nothing",
    async (action) => {
      storeSnapshot();
      await runWidgetTask(action);
      expect(shown("diary")).toEqual(["Wed 27 Jan", "Rainy but calm"]);
      expect(phone.storage.writes).toEqual([]);
    },
  );

  test("draws the real sticker, and the blank one for an id that it does not know", async () => {
    storeSnapshot();
    await runWidgetTask();
    expect(propsOf("diary", "svgString")).toEqual([stickerSvg("rain")]);

    storeSnapshot("from-the-future");
    await runWidgetTask();
    expect(propsOf("diary", "svgString")).toEqual([stickerSvg("from-the-future")]);
  });

  test("draws an emoji sticker in the middle of a blank badge, at the same tilt", async () => {
    storeSnapshot("emoji:🦔");
    await runWidgetTask();
    const [badge, middle] = nodesOf(drawing("diary").light).find(
      ({ type }) => type === "FrameLayoutWidget",
    ).children;
    const { width, height, rotation, svgString } = badge.props;
    expect(svgString).toBe(badgeSvg());
    expect(middle.props).toMatchObject({ width, height, rotation, gravity: 17 });
    expect(middle.children).toMatchObject([{ props: { text: "🦔" } }]);
    expect(middle.children[0].props.fontSize).toBeLessThan(0.6 * width);
  });

  test("gives each widget light and dark colours, a spoken label and a link to its tab", async () => {
    storeSnapshot();
    await runWidgetTask();
    for (const kind of WIDGET_KINDS) {
      expect(drawing(kind).dark.props.backgroundColor).toBe(PALETTES.dark.card);
      expect(drawing(kind).light.props).toMatchObject({
        backgroundColor: PALETTES.light.card,
        clickAction: "OPEN_URI",
        clickActionData: { uri: expect.stringContaining(`diary-organizer:///${kind}`) },
      });
    }
    expect(propsOf("calendar", "backgroundColor")).toContain("#1BADF8");
    expect(propsOf("diary", "accessibilityLabel")).toEqual([
      "Diary, Wednesday 27 January, Rain sticker, Rainy but calm",
    ]);
  });

  test("uses no list, whose pictures the library would serve under guessable names", async () => {
    storeSnapshot();
    await runWidgetTask();
    const types = WIDGET_KINDS.flatMap((kind) =>
      nodesOf(drawing(kind).light).map(({ type }) => type),
    );
    expect(new Set(types)).toEqual(new Set(["LinearLayoutWidget", "TextWidget", "SvgWidget"]));
  });

  test.each([110, 140, 220])(
    "fits four tasks in %d points at the largest system text",
    async (height) => {
      jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(2);
      homeScreen.size = { width: 250, height };
      storeSnapshot();
      await runWidgetTask();
      const rows = drawing("tasks").light.children.slice(1);
      expect(rows).toHaveLength(4);
      for (const row of rows) {
        const sizes = nodesOf(row).map(({ props }) => props.fontSize ?? 0);
        expect(row.props.height).toBeGreaterThan(1.4 * Math.max(...sizes));
        expect(row.props.height).toBeLessThan(height / 5);
      }
    },
  );

  test.each([
    ["missing", () => {}],
    ["not JSON", () => phone.storage.values.set("widget-snapshot", "{")],
    ["of another shape", () => phone.storage.values.set("widget-snapshot", '{"frames":[{}]}')],
    ["unreadable", () => (phone.storage.failsToRead = () => true)],
  ])("asks in the phone's language for the app when the snapshot is %s", async (_, spoil) => {
    phone.locale = "de-DE";
    spoil();
    await runWidgetTask();
    const message = "Öffne die App, um das Widget zu aktualisieren";
    expect(WIDGET_KINDS.map(shown)).toEqual([
      ["Tagebuch", message],
      ["Kalender", message],
      ["Aufgaben", message],
    ]);
  });
});
