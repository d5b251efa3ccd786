/** Only Android runs JavaScript to draw a widget. */
export function registerWidgetTask(): void {}
