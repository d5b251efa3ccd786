import { act, fireEvent, screen } from "expo-router/testing-library";

import { dismissToast, toast } from "@/components/ui/toast";
import { fail, ok } from "@/lib/result";

import { launch, press, wait } from "./app";

const LASTING = { lasting: true };

function undos() {
  return screen.queryAllByRole("button", { name: "Undo" });
}

beforeEach(() => launch("/tasks"));

test("lasting toasts stack, each with its own Undo, and later toasts replace only the others", async () => {
  const undone = [];
  act(() => {
    toast("First deleted", () => void undone.push("first"), LASTING);
    toast("One ticked", () => void undone.push("one"));
    toast("Second deleted", () => void undone.push("second"), LASTING);
    toast("Another ticked", () => void undone.push("another"));
  });
  expect(undos().map((undo) => undo.props.accessibilityHint)).toEqual([
    "First deleted",
    "Second deleted",
    "Another ticked",
  ]);
  await wait(8000);
  fireEvent.press(undos()[0]);
  await press("Undo");
  expect(undone).toEqual(["first", "second"]);
  expect(undos()).toEqual([]);
});

test("they go after a while, or all at once", async () => {
  act(() => toast("First deleted", () => {}, LASTING));
  await wait(15_000);
  expect(undos()).toEqual([]);
  act(() => {
    toast("Second deleted", () => {}, LASTING);
    toast("Third deleted", () => {}, LASTING);
  });
  expect(undos()).toHaveLength(2);
  act(dismissToast);
  expect(undos()).toEqual([]);
});

test("a tap on its words clears a toast, unless it is the way back from a delete", () => {
  act(() => {
    toast("First deleted", () => {}, LASTING);
    toast("One ticked", () => {});
  });
  fireEvent.press(screen.getByText("First deleted"));
  fireEvent.press(screen.getByText("One ticked"));
  expect(undos().map((undo) => undo.props.accessibilityHint)).toEqual(["First deleted"]);
});

test("an Undo that fails names the cause and is offered again", async () => {
  const undo = jest
    .fn()
    .mockResolvedValueOnce(fail("storageFull"))
    .mockResolvedValue(ok(undefined));
  act(() => toast("Deleted", undo, LASTING));
  await press("Undo");
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  await press("Undo");
  expect(undo).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/storage is full/)).toBeNull();
});
