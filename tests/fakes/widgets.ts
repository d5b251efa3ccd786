export type Tree = { type: string; props: Record<string, any>; children?: Tree[] };
type Drawing = { light: Tree; dark: Tree };

const NAMES = ["DiaryWidget", "CalendarWidget", "TasksWidget"];

function factorySettings() {
  return {
    /** Android: the widgets on the Home Screen, by name. */
    placed: [] as string[],
    size: { width: 300, height: 180 },
    drawings: new Map<string, Drawing>(),
    /** iOS: values by `group/key`. */
    defaults: new Map<string, string>(),
    /** iOS: the defaults as WidgetKit last read them. */
    reloaded: new Map<string, string>(),
    isBroken: false,
  };
}

/** The Home Screen, behind the two libraries' native modules. Their own JavaScript runs. */
export const homeScreen = {
  ...factorySettings(),
  reset() {
    Object.assign(homeScreen, factorySettings());
  },
};

export function widgetInfo(widgetName: string) {
  return { widgetName, widgetId: NAMES.indexOf(widgetName) + 1, ...homeScreen.size };
}

export const androidWidgetModule = {
  async getWidgetInfo(name: string) {
    failIfBroken();
    return homeScreen.placed.filter((placed) => placed === name).map(widgetInfo);
  },
  /** Like the library, it keeps the last picture if it cannot draw the new one. */
  drawWidgetById(drawing: Drawing, name: string) {
    if (isDrawable(drawing.light) && isDrawable(drawing.dark))
      homeScreen.drawings.set(name, drawing);
  },
};

export const extensionStorageModule = {
  setString(key: string, value: string, group: string) {
    failIfBroken();
    homeScreen.defaults.set(`${group}/${key}`, value);
  },
  get: (key: string, group: string) => homeScreen.defaults.get(`${group}/${key}`) ?? null,
  reloadWidget(kind?: string) {
    if (kind !== undefined) return;
    homeScreen.reloaded = new Map(homeScreen.defaults);
  },
};

export function nodesOf(tree: Tree): Tree[] {
  return [tree, ...(tree.children ?? []).flatMap(nodesOf)];
}

function isDrawable(tree: Tree): boolean {
  return nodesOf(tree).every(({ props }) =>
    Object.entries(props).every(([name, value]) =>
      /color$/i.test(name)
        ? /^#([\da-f]{6}|[\da-f]{8})$/i.test(value)
        : value !== undefined && !Number.isNaN(value) && !(name !== "rotation" && value < 0),
    ),
  );
}

function failIfBroken() {
  if (homeScreen.isBroken) throw new Error("The widget module failed");
}
