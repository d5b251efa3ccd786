import type { Vocabulary } from "./types";

export const es: Vocabulary = {
  stickers: {
    happy: [
      "Feliz",
      "feliz, felices, felicidad, contento, contenta, alegre, alegría, risa, reír, reímos, sonrisa, divertido, divertida, buen día, genial",
      "bien",
    ],
    calm: [
      "Calma",
      "calma, calmado, calmada, tranquilo, tranquila, tranquilidad, paz, relajado, relajada, relajante, meditar, medité, meditación",
      "loto, descanso",
    ],
    love: [
      "Amor",
      "amor, enamorado, enamorada, te quiero, cariño, beso, abrazo, novio, novia, pareja, marido, esposa, aniversario, romántico, romántica",
      "corazón, cita",
    ],
    excited: [
      "Ilusión",
      "ilusión, ilusionado, ilusionada, emocionado, emocionada, emocionante, entusiasmo, increíble, qué ganas",
      "estrella",
    ],
    proud: [
      "Orgullo",
      "orgullo, orgulloso, orgullosa, logro, conseguí, gané, ganamos, éxito, premio, ascenso, aprobé",
      "trofeo",
    ],
    grateful: [
      "Gratitud",
      "gratitud, gracias, agradecido, agradecida, agradezco, afortunado, afortunada, ramo",
      "flores",
    ],
    meh: [
      "Nada especial",
      "nada especial, sin más, sin novedad, aburrido, aburrida, aburrimiento, rutina, ni fu, día normal",
      "regular, normal",
    ],
    tired: [
      "Cansancio",
      "cansancio, cansado, cansada, agotado, agotada, agotador, agotamiento, exhausto, exhausta, insomnio, tengo sueño, sin energía",
      "batería",
    ],
    sad: [
      "Triste",
      "triste, tristeza, lloré, llorar, llorando, lágrima, soledad, deprimido, deprimida, desanimado, desanimada, decepción, bajón, mal día",
      "pena",
    ],
    anxious: [
      "Ansiedad",
      "ansiedad, ansioso, ansiosa, nervios, nervioso, nerviosa, preocupado, preocupada, preocupación, estrés, estresado, estresada, miedo, agobio, agobiado, agobiada, pánico",
    ],
    angry: [
      "Enfado",
      "enfado, enfadado, enfadada, enfadé, enojo, enojado, enojada, rabia, furioso, furiosa, harto, harta, discusión, discutimos, pelea, frustrado, frustrada",
      "fuego",
    ],
    grief: [
      "Duelo",
      "duelo, luto, entierro, velatorio, murió, muerte, falleció, ruptura, corazón roto, echo de menos, te extraño",
      "pérdida",
    ],
    sun: ["Sol", "sol, soleado, soleada, solazo, despejado, amanecer, atardecer, buen tiempo"],
    cloud: ["Nublado", "nublado, nublada, nuboso, nube, gris, niebla, neblina"],
    rain: [
      "Lluvia",
      "lluvia, lluvioso, lluviosa, llueve, llover, llovió, llovía, llovido, lloviendo, llovizna, chubasco, paraguas, aguacero",
    ],
    storm: ["Tormenta", "tormenta, trueno, rayo, relámpago, granizo, huracán"],
    snow: [
      "Nieve",
      "nieve, nieva, nevó, nevar, nevado, nevada, nevando, esquí, esquiar",
      "muñeco de nieve",
    ],
    wind: ["Viento", "viento, ventoso, brisa, vendaval, ventolera", "aire"],
    rainbow: ["Arcoíris", "arcoíris, arco iris, esperanza", "colores"],
    moon: ["Noche", "noche, anoche, luna, estrellas, madrugada, medianoche, trasnoché"],
    blossom: ["Primavera", "primavera, primaveral, flor, flores, florecer, cerezo, almendro"],
    heat: ["Calor", "calor, caluroso, calurosa, verano, bochorno, helado", "polo, paleta"],
    autumn: ["Otoño", "otoño, otoñal, hojas secas, castañas, calabaza", "hoja"],
    cold: ["Frío", "frío, fría, invierno, helada, escarcha, hielo, guantes, bufanda", "manopla"],
    family: [
      "Familia",
      "familia, mamá, papá, madre, padre, hermano, hermana, hijo, hija, abuelo, abuela, tío, tía, tíos, primo, prima, nieto, nieta, niños",
    ],
    friends: [
      "Amigos",
      "amigo, amiga, amistad, quedada, quedamos, pandilla, vecino, vecina",
      "gente",
    ],
    baby: [
      "Bebé",
      "bebé, recién nacido, embarazo, embarazada, pañal, pañales, guardería, nació",
      "carrito",
    ],
    chat: [
      "Charla",
      "charla, charlar, charlamos, hablé, hablar, hablamos, llamada, llamé, videollamada, conversación, plática, terapia",
      "mensaje, teléfono",
    ],
    cat: ["Gato", "gato, gata, gatito, gatita, michi", "mascota"],
    dog: ["Perro", "perro, perra, perrito, perrita, cachorro", "mascota"],
    ill: [
      "Malestar",
      "malestar, enfermo, enferma, fiebre, gripe, gripa, resfriado, resfriada, catarro, tos, dolor, duele, migraña, náuseas, resaca",
      "termómetro",
    ],
    doctor: [
      "Médico",
      "médico, médica, doctora, clínica, urgencias, enfermera, consulta, análisis de sangre, vacuna, fisio",
      "salud",
    ],
    medicine: [
      "Medicina",
      "medicina, medicamento, medicación, pastilla, antibiótico, farmacia, jarabe, vitamina",
      "salud",
    ],
    dentist: ["Dentista", "dentista, diente, muela, empaste, ortodoncia"],
    bath: ["Baño", "baño, bañera, bañé, ducha, duché, masaje, balneario"],
    sleep: [
      "Dormir",
      "dormir, dormí, dormido, dormida, durmiendo, siesta, cama, sueño, soñé, acosté",
    ],
    tea: ["Té", "té, tés, infusión, manzanilla, tetera, mate", "taza"],
    coffee: ["Café", "café, cafecito, cafetería, cortado, capuchino"],
    breakfast: [
      "Desayuno",
      "desayuno, desayuné, desayunar, desayunamos, huevo, tortilla, tostada, churros",
    ],
    noodles: [
      "Fideos",
      "fideo, espagueti, tallarines, restaurante, almuerzo, comimos fuera",
      "comida",
    ],
    pizza: ["Pizza", "pizza, pizzería, hamburguesa, comida rápida, a domicilio"],
    cooking: [
      "Cocina",
      "cocina, cocinar, cociné, cocinando, receta, cena, cenar, cenamos, sopa, guiso, paella, lentejas",
      "olla, comida",
    ],
    baking: [
      "Pan",
      "pan, panadería, hornear, horneé, bizcocho, galleta, repostería, bocadillo, masa madre",
      "horno",
    ],
    drinks: [
      "Copas",
      "copas, cerveza, caña, brindis, cóctel, vermut, de vinos, un vino, vino tinto, vino blanco, bar",
      "vino",
    ],
    home: ["Casa", "casa, hogar, piso, apartamento, mudanza, sofá"],
    cleaning: [
      "Limpieza",
      "limpieza, limpiar, limpié, limpiando, ordenar, ordené, barrer, barrí, fregar, fregué, aspiradora",
      "escoba",
    ],
    laundry: [
      "Lavar la ropa",
      "colada, lavadora, lavandería, lavar, lavé, planchar, planché, tender",
      "ropa",
    ],
    plant: [
      "Plantas",
      "planta, plantar, planté, jardín, jardinería, huerto, regar, regué, maceta, semilla",
    ],
    work: [
      "Trabajo",
      "trabajo, trabajar, trabajé, trabajando, oficina, reunión, reuniones, jefe, jefa, curro, cliente, entrevista",
      "maletín",
    ],
    computer: [
      "Ordenador",
      "ordenador, computadora, portátil, correo, teletrabajo, programar, programando",
      "pantalla",
    ],
    study: [
      "Estudio",
      "estudio, estudiar, estudié, estudiando, clase, examen, exámenes, deberes, colegio, escuela, universidad, curso, aprendí, graduación",
    ],
    idea: ["Idea", "idea, inspiración, inspirado, inspirada, se me ocurrió", "bombilla"],
    deadline: [
      "Con prisa",
      "prisa, ocupado, ocupada, liado, liada, plazo, entrega, ajetreado, despertador, sin parar",
      "reloj",
    ],
    money: [
      "Dinero",
      "dinero, sueldo, nómina, ahorro, ahorrar, pagué, factura, alquiler, banco, impuestos, presupuesto",
      "hucha, alcancía",
    ],
    book: [
      "Lectura",
      "lectura, libro, leer, leí, leído, leyendo, novela, biblioteca, librería, poesía",
    ],
    music: ["Música", "música, canción, canciones, cantar, canté, concierto, guitarra, coro"],
    film: ["Cine", "cine, película, peli, serie, tele, palomitas, documental, teatro"],
    games: [
      "Juegos",
      "juego, jugar, jugué, jugamos, videojuego, consola, ajedrez, rompecabezas",
      "mando",
    ],
    art: [
      "Arte",
      "arte, pintar, pinté, pintura, dibujo, dibujar, dibujé, museo, exposición, manualidades, cerámica",
    ],
    exercise: [
      "Ejercicio",
      "ejercicio, gimnasio, entrenar, entrené, entreno, entrenamiento, pesas",
    ],
    walk: [
      "Paseo",
      "paseo, pasear, paseé, paseamos, caminar, caminé, caminata, correr, corrí, parque",
      "zapatilla",
    ],
    bike: ["Bici", "bici, bicicleta, ciclismo, pedalear"],
    hike: [
      "Montaña",
      "montaña, monte, sierra, senderismo, excursión, bosque, campo, acampada, escalada",
      "naturaleza",
    ],
    beach: ["Playa", "playa, mar, costa, piscina, nadar, nadé, natación, lago", "sombrilla"],
    sport: [
      "Deporte",
      "deporte, fútbol, partido, baloncesto, tenis, pádel, estadio",
      "balón, pelota",
    ],
    train: ["Tren", "tren, trenes, estación, cercanías, tranvía, autobús"],
    car: ["Coche", "coche, carro, auto, conducir, conduje, manejar, carretera, atasco, tráfico"],
    plane: ["Viaje", "viaje, viajar, viajamos, vuelo, avión, aeropuerto, vacaciones, maleta"],
    shopping: [
      "Compras",
      "compra, comprar, compré, tienda, supermercado, mercado, rebajas, recados",
      "bolsa",
    ],
    birthday: ["Cumpleaños", "cumpleaños, cumple, tarta, pastel, torta"],
    gift: ["Regalo", "regalo, regalar, regalaron, sorpresa, paquete, navidad, reyes"],
    party: [
      "Fiesta",
      "fiesta, celebrar, celebramos, celebración, boda, bailar, bailamos, nochevieja, año nuevo",
    ],
  },
  endings: ["s"],
  ignored: "te, son, sea, planes, bebe, bebes",
};
