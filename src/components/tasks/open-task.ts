import { router, useNavigation, useRoute } from "expo-router";
import { useEffect } from "react";

/** For each task whose editor is open, the way back to that editor. */
const openEditors = new Map<string, () => void>();

/** A task has one editor at most: of two, the older would undo what the newer had saved. */
export function openTask(id: string): void {
  const returnToEditor = openEditors.get(id);
  if (returnToEditor) returnToEditor();
  else router.navigate({ pathname: "/task/[id]", params: { id } });
}

/** Makes `openTask` come back to this screen, by closing those above it. */
export function useSoleEditor(id: string): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    openEditors.set(id, () => {
      const routes = navigation.getState()?.routes ?? [];
      const above = routes.length - 1 - routes.findIndex((route) => route.key === key);
      if (above > 0 && above < routes.length) router.dismiss(above);
    });
    return () => void openEditors.delete(id);
  }, [id, key, navigation]);
}
