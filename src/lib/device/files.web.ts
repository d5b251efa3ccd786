import { getDocumentAsync } from "expo-document-picker";

import type { Files } from "../backup/files";

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export const deviceFiles: Files = {
  async share(files) {
    for (const { name, mimeType, bytes } of files) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
    }
    return true;
  },

  async pick() {
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
    if (!assets?.[0]?.file) return undefined;
    const { file, uri } = assets[0];
    return {
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      discard: () => URL.revokeObjectURL(uri),
    };
  },

  clearCache() {},
};
