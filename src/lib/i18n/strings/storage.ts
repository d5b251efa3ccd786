import { defineStrings } from "../define";

export const storage = defineStrings({
  en: {
    unreadableTitle: "Couldn't read: %{parts}",
    unreadable: "It is still stored, and nothing will be saved over it.",
    corruptTitle: "Damaged: %{parts}",
    corrupt:
      "Whatever could be read is shown. The damaged text is kept, and Settings can share it.",
    tasks: "tasks",
    drafts: "drafts",
    calendarPrefs: "calendar choices",
    settings: "settings",
  },
  es: {
    unreadableTitle: "No se ha podido leer: %{parts}",
    unreadable: "Sigue guardado y no se escribirá nada encima.",
    corruptTitle: "Datos dañados: %{parts}",
    corrupt:
      "Se muestra lo que se ha podido leer. El texto dañado se conserva y puedes compartirlo desde Ajustes.",
    tasks: "tareas",
    drafts: "borradores",
    calendarPrefs: "selección de calendarios",
    settings: "ajustes",
  },
  de: {
    unreadableTitle: "Nicht lesbar: %{parts}",
    unreadable: "Die Daten sind noch gespeichert und werden nicht überschrieben.",
    corruptTitle: "Beschädigt: %{parts}",
    corrupt:
      "Alles Lesbare wird angezeigt. Der beschädigte Text bleibt erhalten und lässt sich in den Optionen teilen.",
    tasks: "Aufgaben",
    drafts: "Entwürfe",
    calendarPrefs: "Kalenderauswahl",
    settings: "Optionen",
  },
  fr: {
    unreadableTitle: "Lecture impossible : %{parts}",
    unreadable: "Ces données sont toujours stockées et rien ne les écrasera.",
    corruptTitle: "Données endommagées : %{parts}",
    corrupt:
      "Tout ce qui est lisible s’affiche. Le texte endommagé est conservé et peut être partagé depuis Réglages.",
    tasks: "tâches",
    drafts: "brouillons",
    calendarPrefs: "choix des agendas",
    settings: "réglages",
  },
  ja: {
    unreadableTitle: "読み込めません：%{parts}",
    unreadable: "データは残っており、上書きされることはありません。",
    corruptTitle: "データの破損：%{parts}",
    corrupt:
      "読み込めた内容は表示しています。破損したテキストは保管されており、設定から共有できます。",
    tasks: "タスク",
    drafts: "下書き",
    calendarPrefs: "カレンダーの選択",
    settings: "設定",
  },
});
