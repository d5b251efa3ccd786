type Answer = { action: string; timestamp?: number; utcOffset?: number };
type Options = { value: number; timeZoneName?: string; is24Hour?: boolean };

/** Android's time dialog, as the datetimepicker's native module drives it. */
export const timeDialog = {
  shown: undefined as undefined | { options: Options; hands: number; answer: (a: Answer) => void },

  turnHands(time: string) {
    const { shown } = timeDialog;
    if (shown?.options.timeZoneName !== "UTC") throw new Error("No dialog is open in UTC");
    shown.hands = Date.parse(`${new Date(shown.hands).toISOString().slice(0, 11)}${time}Z`);
  },

  close(action: "timeSetAction" | "dismissedAction") {
    const { shown } = timeDialog;
    timeDialog.shown = undefined;
    shown?.answer({ action, timestamp: shown.hands, utcOffset: 0 });
  },
};

export const nativeTimePicker = {
  open: (options: Options) =>
    new Promise<Answer>((answer) => {
      // Opening it a second time moves the hands, and that call is never answered.
      if (timeDialog.shown) timeDialog.shown.hands = options.value;
      else timeDialog.shown = { options, hands: options.value, answer };
    }),
  dismiss: async () => timeDialog.close("dismissedAction"),
};
