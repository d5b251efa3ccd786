import { emojiOf } from "../stickers/emoji";
import EMOJI from "./words/emoji.generated.json";

let meanings: Map<string, string> | undefined;

/** The drawn sticker that an emoji sticker means, if there is one. */
export function stickerMeantBy(id: string): string | undefined {
  meanings ??= new Map(
    Object.entries<string>(EMOJI).flatMap(([meaning, list]) =>
      list.split(" ").map((emoji) => [emoji, meaning] as const),
    ),
  );
  const emoji = bareEmoji(emojiOf(id) ?? "");
  return meanings.get(emoji) ?? meanings.get(emoji.split("\u200d")[0] ?? "");
}

/** An emoji without its skin tones and variation selectors, which do not change what it means. */
export function bareEmoji(emoji: string): string {
  return emoji.replace(/[\u{1f3fb}-\u{1f3ff}]|\ufe0f/gu, "");
}
