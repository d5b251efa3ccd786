import type { Vocabulary } from "./types";

export const de: Vocabulary = {
  stickers: {
    happy: [
      "Glücklich",
      "glücklich, glück, froh, fröhlich, freude, gefreut, lachen, gelacht, spaß, gut gelaunt, schöner tag, guter tag",
      "gut",
    ],
    calm: [
      "Gelassen",
      "gelassen, ruhig, ruhe, entspannt, entspannen, entspannung, friedlich, meditiert, erholt, erholsam",
      "lotus",
    ],
    love: [
      "Liebe",
      "liebe, verliebt, kuss, geküsst, umarmung, kuscheln, gekuschelt, romantisch, jahrestag, hochzeitstag, schatz",
      "herz",
    ],
    excited: [
      "Begeistert",
      "begeistert, aufgeregt, aufregend, vorfreude, gespannt, großartig, freue mich",
      "stern",
    ],
    proud: [
      "Stolz",
      "stolz, geschafft, gewonnen, erfolg, erfolgreich, bestanden, befördert, beförderung",
      "pokal",
    ],
    grateful: ["Dankbar", "dankbar, dankbarkeit, danke, bedankt, blumenstrauß", "blumen"],
    meh: [
      "Nichts los",
      "nichts los, nichts besonderes, langweilig, langeweile, öde, alltag, geht so, naja, na ja",
      "normal",
    ],
    tired: [
      "Müde",
      "müde, müdigkeit, erschöpft, erschöpfung, anstrengend, schlapp, ausgelaugt, übermüdet, schlaflos, todmüde",
      "akku, kaputt",
    ],
    sad: [
      "Traurig",
      "traurig, traurigkeit, geweint, weinen, weine, weinte, tränen, einsam, enttäuscht, niedergeschlagen, deprimiert, unglücklich, heimweh",
    ],
    anxious: [
      "Ängstlich",
      "ängstlich, angst, ängste, sorge, besorgt, nervös, gestresst, stressig, panik, unruhig, überfordert",
    ],
    angry: [
      "Wütend",
      "wütend, wut, sauer, ärger, geärgert, verärgert, genervt, streit, gestritten, frust, frustriert",
      "feuer",
    ],
    grief: [
      "Trauer",
      "trauer, beerdigung, trauerfeier, gestorben, verstorben, tod, friedhof, vermisse, liebeskummer, trennung",
      "abschied, verlust",
    ],
    sun: ["Sonne", "sonne, sonnig, sonnenschein, sonnenaufgang, sonnenuntergang, blauer himmel"],
    cloud: ["Bewölkt", "bewölkt, wolke, wolkig, grau, trüb, nebel, neblig"],
    rain: [
      "Regen",
      "regen, regnet, regnete, regnen, geregnet, regnerisch, verregnet, regentag, regenwetter, dauerregen, nieselregen, schauer, regenschirm, nass",
    ],
    storm: ["Gewitter", "gewitter, gewittert, sturm, unwetter, blitz, donner, hagel"],
    snow: [
      "Schnee",
      "schnee, schneit, geschneit, verschneit, schneemann, schlitten, rodeln, skifahren",
    ],
    wind: ["Windig", "windig, wind, stürmisch, brise, böen"],
    rainbow: ["Regenbogen", "regenbogen, hoffnung, hoffnungsvoll, zuversichtlich"],
    moon: ["Nacht", "nacht, nachts, mond, vollmond, sterne, sternenhimmel, mitternacht", "abend"],
    blossom: ["Frühling", "frühling, frühjahr, blüte, blüht, blühen, blume, kirschblüte, tulpe"],
    heat: ["Hitze", "hitze, heiß, hitzewelle, sommer, schwül, eis, eisdiele"],
    autumn: ["Herbst", "herbst, herbstlich, laub, blätter, kastanie, kürbis"],
    cold: [
      "Kälte",
      "kälte, kalt, eiskalt, eisig, frostig, gefroren, friere, glatteis, handschuh, schal",
      "winter",
    ],
    family: [
      "Familie",
      "familie, mama, papa, mutter, vater, eltern, schwester, bruder, sohn, tochter, kind, kindern, oma, opa, großeltern, tante, onkel, enkel",
    ],
    friends: [
      "Freunde",
      "freund, freundin, freundinnen, freundschaft, kumpel, getroffen, besuch, nachbarn, mädels",
    ],
    baby: ["Baby", "baby, säugling, schwanger, schwangerschaft, geburt, windel, kinderwagen, kita"],
    chat: [
      "Gespräch",
      "gespräch, geredet, gesprochen, gequatscht, geplaudert, telefoniert, angerufen, anruf, therapie",
      "nachricht, telefon",
    ],
    cat: ["Katze", "katze, kater, kätzchen, mieze", "haustier"],
    dog: ["Hund", "hund, hündin, welpe, gassi", "haustier"],
    ill: [
      "Krank",
      "krank, krankheit, fieber, grippe, erkältet, erkältung, husten, schnupfen, schmerzen, kopfschmerzen, halsschmerzen, migräne, übelkeit",
      "thermometer",
    ],
    doctor: [
      "Arzt",
      "arzt, ärztin, hausarzt, arzttermin, krankenhaus, klinik, praxis, untersuchung, impfung",
      "gesundheit",
    ],
    medicine: [
      "Medizin",
      "medizin, medikament, tablette, pille, antibiotika, apotheke",
      "gesundheit",
    ],
    dentist: [
      "Zahnarzt",
      "zahnarzt, zahnärztin, zahn, zähne, zahnschmerzen, zahnreinigung, zahnspange",
    ],
    bath: ["Baden", "bad, baden, gebadet, badewanne, dusche, geduscht, therme, wellness"],
    sleep: [
      "Schlaf",
      "schlaf, geschlafen, ausgeschlafen, eingeschlafen, verschlafen, mittagsschlaf, nickerchen, bett, traum, geträumt",
    ],
    tea: ["Tee", "tee, kräutertee, teekanne, kamillentee", "tasse"],
    coffee: ["Kaffee", "kaffee, milchkaffee, käffchen, café"],
    breakfast: [
      "Frühstück",
      "frühstück, gefrühstückt, ei, eier, spiegelei, rührei, müsli, pfannkuchen",
    ],
    noodles: [
      "Nudeln",
      "nudel, spätzle, mittagessen, essen gegangen, essen gehen",
      "essen, restaurant",
    ],
    pizza: ["Pizza", "pizza, pizzen, döner, pommes, lieferdienst, imbiss"],
    cooking: [
      "Kochen",
      "kochen, koche, gekocht, rezept, abendessen, suppe, eintopf, grillen, gegrillt",
      "topf, küche, essen",
    ],
    baking: [
      "Backen",
      "backen, gebacken, bäcker, bäckerei, brot, brötchen, plätzchen, keks, sauerteig",
    ],
    drinks: [
      "Anstoßen",
      "anstoßen, angestoßen, wein, rotwein, bier, sekt, kneipe, biergarten, glühwein, prost",
      "getränke, bar",
    ],
    home: ["Zuhause", "zuhause, zu hause, daheim, haus, wohnung, umzug, gemütlich, renoviert"],
    cleaning: [
      "Putzen",
      "putzen, geputzt, aufräumen, aufgeräumt, haushalt, gesaugt, staubsaugen, ausgemistet, abwasch",
      "besen",
    ],
    laundry: ["Wäsche", "wäsche, waschen, gewaschen, waschmaschine, bügeln, gebügelt"],
    plant: [
      "Pflanzen",
      "pflanze, gepflanzt, garten, gartenarbeit, gegossen, umgetopft, beet, balkon",
    ],
    work: [
      "Arbeit",
      "arbeit, gearbeitet, arbeitstag, büro, chef, chefin, kollege, kollegin, besprechung, überstunden, schicht",
      "beruf",
    ],
    computer: [
      "Computer",
      "computer, rechner, homeoffice, home office, mail, programmiert, videokonferenz",
      "bildschirm",
    ],
    study: [
      "Lernen",
      "lernen, gelernt, schule, uni, studium, vorlesung, prüfung, klausur, hausaufgaben, unterricht, kurs",
    ],
    idea: ["Idee", "idee, einfall, inspiriert, geistesblitz, erkenntnis", "glühbirne"],
    deadline: [
      "Viel zu tun",
      "viel zu tun, hektisch, hektik, zeitdruck, frist, abgabe, termine, wecker, zu spät",
      "uhr",
    ],
    money: [
      "Geld",
      "geld, gehalt, sparen, gespart, bezahlt, rechnung, miete, steuer, steuererklärung, teuer",
      "sparschwein",
    ],
    book: [
      "Lesen",
      "lesen, lese, gelesen, buch, bücher, roman, bibliothek, bücherei, krimi, hörbuch",
    ],
    music: ["Musik", "musik, lied, singen, gesungen, konzert, klavier, gitarre, chor"],
    film: ["Film", "film, kino, serie, fernsehen, ferngesehen, doku, tatort"],
    games: [
      "Spielen",
      "spielen, gespielt, spieleabend, brettspiel, videospiel, gezockt, zocken, schach, konsole",
    ],
    art: [
      "Kunst",
      "kunst, malen, gemalt, zeichnen, gezeichnet, ausstellung, basteln, gebastelt, stricken, gestrickt",
      "kreativ",
    ],
    exercise: [
      "Training",
      "training, trainiert, trainieren, fitnessstudio, krafttraining, gymnastik",
      "hantel",
    ],
    walk: [
      "Spaziergang",
      "spaziergang, spazieren, spaziert, laufen, gelaufen, joggen, gejoggt, schritte",
      "schuh",
    ],
    bike: ["Fahrrad", "fahrrad, rad, radtour, fahrradtour, radfahren, geradelt, radeln"],
    hike: [
      "Berge",
      "berg, wandern, gewandert, wanderung, gipfel, wald, klettern, zelten, alpen",
      "natur",
    ],
    beach: [
      "Strand",
      "strand, meer, am see, badesee, ostsee, nordsee, schwimmen, geschwommen, freibad, schwimmbad",
      "see",
    ],
    sport: ["Sport", "sport, fußball, handball, stadion, turnier", "ball"],
    train: ["Zug", "zug, bahn, bahnhof, zugfahrt, straßenbahn, pendeln"],
    car: ["Auto", "auto, autofahrt, autobahn, stau, werkstatt"],
    plane: [
      "Reise",
      "reise, gereist, verreist, urlaub, ferien, flug, geflogen, flugzeug, flughafen, koffer",
    ],
    shopping: [
      "Einkaufen",
      "einkauf, eingekauft, gekauft, shoppen, supermarkt, markt, besorgungen",
      "tasche",
    ],
    birthday: ["Geburtstag", "geburtstag, geburtstagsfeier, kuchen, torte"],
    gift: [
      "Geschenk",
      "geschenk, geschenkt, überraschung, paket, weihnachten, heiligabend, bescherung",
    ],
    party: [
      "Feier",
      "feier, gefeiert, hochzeit, tanzen, getanzt, silvester, feuerwerk, karneval",
      "fest, party",
    ],
  },
  endings: ["e", "en", "em", "er", "es", "n", "s"],
  ignored:
    "heiße, heißen, schale, sekte, gift, gifts, art, mist, plane, plant, spring, ran, sorgen für, lieben gruß, liebe grüße",
};
