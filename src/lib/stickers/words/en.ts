import type { Vocabulary } from "./types";

export const en: Vocabulary = {
  stickers: {
    happy: [
      "Happy",
      "happy, happier, happiest, happiness, glad, joy, joyful, cheerful, laugh, laughed, laughing, smile, smiled, smiling, fun, good day, great day, lovely day, wonderful",
      "good, great",
    ],
    calm: [
      "Calm",
      "calm, calmer, calmly, peace, peaceful, relax, relaxed, relaxing, quiet, serene, meditate, meditated, meditating, meditation, yoga, mindful, restful",
      "lotus, zen, rest",
    ],
    love: [
      "Love",
      "love, loved, loving, romance, romantic, date night, kiss, kissed, hug, hugs, cuddle, anniversary, boyfriend, girlfriend, husband, wife, valentine",
      "heart, date, partner",
    ],
    excited: [
      "Excited",
      "excited, exciting, excitement, thrilled, buzzing, amazing, awesome, yay, can't wait, looking forward",
      "star",
    ],
    proud: [
      "Proud",
      "proud, pride, won, achieved, achievement, accomplished, success, promoted, promotion, award, prize, nailed it, personal best",
      "trophy, win, cup",
    ],
    grateful: [
      "Grateful",
      "grateful, gratitude, thankful, thanks, thank you, thanked, blessed, lucky, kindness, appreciated, bouquet",
      "flowers, tulips",
    ],
    meh: [
      "Nothing much",
      "meh, nothing much, nothing special, nothing happened, bored, boring, dull, ordinary, uneventful, blah, so so, same old, numb",
      "okay, fine, normal, neutral",
    ],
    tired: [
      "Tired",
      "tired, tiring, exhausted, exhausting, sleepy, drained, weary, knackered, shattered, worn out, burnt out, burned out, burnout, fatigue, insomnia, long day, couldn't sleep",
      "battery, energy",
    ],
    sad: [
      "Sad",
      "sad, sadness, unhappy, not happy, cry, cried, crying, tears, upset, lonely, miserable, depressed, disappointed, homesick, bad day, feeling down, felt down, feeling low",
      "down, low, blue",
    ],
    anxious: [
      "Anxious",
      "anxious, anxiety, worry, worried, worries, worrying, nervous, stress, stressed, stressful, panic, panicked, scared, afraid, overwhelmed, uneasy, dread",
      "fear, ghost",
    ],
    angry: [
      "Angry",
      "angry, anger, furious, mad, annoyed, annoying, irritated, frustrated, frustrating, rage, argued, argument, fight, grumpy, fed up",
      "fire, cross",
    ],
    grief: [
      "Grieving",
      "grief, grieve, grieving, mourning, funeral, died, death, passed away, bereaved, heartbroken, heartbreak, broke up, breakup, miss him, miss her, miss you",
      "loss, broken heart, goodbye",
    ],
    sun: [
      "Sun",
      "sun, sunny, sunshine, sunlight, sunrise, sunset, blue sky, clear sky",
      "bright, weather",
    ],
    cloud: [
      "Cloudy",
      "cloud, cloudy, overcast, grey, gray, gloomy, fog, foggy, mist, misty",
      "weather",
    ],
    rain: [
      "Rain",
      "rain, rainy, rained, raining, drizzle, drizzly, drizzling, downpour, pouring, umbrella, soaked, puddle",
      "wet, showers, weather",
    ],
    storm: [
      "Storm",
      "storm, stormy, thunder, thunderstorm, lightning, hail, hurricane, typhoon",
      "weather",
    ],
    snow: [
      "Snow",
      "snow, snowy, snowed, snowing, snowman, snowfall, blizzard, sleet, ski, skiing, sledging, sledding",
      "winter, weather",
    ],
    wind: ["Windy", "wind, windy, breeze, breezy, gust, gusty, gale, blustery", "leaf, weather"],
    rainbow: ["Rainbow", "rainbow, hopeful, hope, cleared up, feeling better", "colours, colors"],
    moon: [
      "Night",
      "moon, moonlight, night, tonight, midnight, stars, starry, stargazing, stayed up",
      "evening, late",
    ],
    blossom: [
      "Spring",
      "spring, blossom, blossoming, bloom, blooming, flower, sakura, daffodil, tulip",
      "cherry",
    ],
    heat: [
      "Hot day",
      "hot, heat, heatwave, summer, sweltering, scorching, humid, ice cream, ice lolly, popsicle",
      "warm",
    ],
    autumn: [
      "Autumn",
      "autumn, autumnal, fall leaves, foliage, maple, conker, pumpkin, halloween",
      "fall, leaf, leaves",
    ],
    cold: [
      "Cold day",
      "cold, colder, chilly, freezing, frozen, frost, frosty, icy, winter, mitten, gloves, scarf",
      "ice",
    ],
    family: [
      "Family",
      "family, mum, mom, mother, dad, father, parent, sister, brother, son, daughter, kids, children, grandma, grandpa, granny, grandmother, grandfather, grandparent, aunt, uncle, cousin",
      "relatives",
    ],
    friends: [
      "Friends",
      "friend, friendship, bestie, buddy, mates, hung out, hang out, met up, reunion, neighbour, neighbor",
      "people, together",
    ],
    baby: [
      "Baby",
      "baby, babies, newborn, toddler, pregnant, pregnancy, babysat, babysitting, nappy, nappies, diaper, pram, stroller, nursery",
      "birth, child",
    ],
    chat: [
      "Good talk",
      "chat, chatted, chatting, talk, talked, talking, called, phoned, phone call, video call, conversation, texted, therapy",
      "message, call, phone",
    ],
    cat: ["Cat", "cat, cats, kitten, kitty, purring", "pet"],
    dog: ["Dog", "dog, dogs, puppy, puppies, pup, doggy, walkies", "pet"],
    ill: [
      "Unwell",
      "ill, illness, sick, unwell, poorly, fever, flu, covid, cough, coughing, headache, migraine, nausea, pain, sore throat, have a cold, caught a cold, got a cold, hangover",
      "cold, thermometer",
    ],
    doctor: [
      "Doctor",
      "doctor, gp, hospital, clinic, nurse, checkup, check up, surgery, blood test, physio, vaccine, vaccination",
      "appointment, health, stethoscope",
    ],
    medicine: [
      "Medicine",
      "medicine, medication, meds, pill, painkiller, antibiotic, prescription, pharmacy, vitamin",
      "tablet, health",
    ],
    dentist: [
      "Dentist",
      "dentist, dental, tooth, teeth, toothache, braces, hygienist, orthodontist",
      "filling",
    ],
    bath: [
      "Bath",
      "bath, bathed, bathtub, shower, spa, sauna, massage, self care, pampered",
      "duck, soak",
    ],
    sleep: [
      "Sleep",
      "sleep, slept, sleeping, asleep, nap, naps, napped, bed, bedtime, early night, overslept, dream, dreamt, dreamed",
      "lie in, rest",
    ],
    tea: ["Tea", "tea, teas, teapot, cuppa, chai, matcha, chamomile, earl grey", "cup, drink"],
    coffee: [
      "Coffee",
      "coffee, espresso, latte, cappuccino, flat white, cafe, caffeine",
      "cup, drink",
    ],
    breakfast: [
      "Breakfast",
      "breakfast, brunch, egg, eggs, omelette, pancake, porridge, cereal, bacon",
      "morning, food",
    ],
    noodles: [
      "Noodles",
      "noodle, ramen, pasta, spaghetti, udon, pho, sushi, restaurant, ate out, lunch",
      "food, bowl, eating out",
    ],
    pizza: [
      "Pizza",
      "pizza, pizzeria, takeaway, takeout, burger, fast food, junk food",
      "food, delivery",
    ],
    cooking: [
      "Cooking",
      "cook, cooked, cooking, recipe, dinner, supper, soup, stew, curry, roast, homemade, meal prep",
      "kitchen, pot, food",
    ],
    baking: [
      "Baking",
      "bake, baked, baking, bakery, bread, toast, sourdough, loaf, croissant, cookie, biscuit, muffin, sandwich",
      "oven, food",
    ],
    drinks: [
      "Drinks",
      "drinks, wine, beer, pub, cocktail, champagne, prosecco, pint, cheers, happy hour",
      "bar, glass",
    ],
    home: [
      "Home",
      "home, house, apartment, stayed in, cosy, cozy, sofa, couch, moved in, decorating, diy",
      "flat, moving",
    ],
    cleaning: [
      "Cleaning",
      "clean, cleaned, cleaning, tidy, tidied, tidying, chore, housework, vacuumed, hoovered, swept, declutter, decluttered, dishes, washing up",
      "broom",
    ],
    laundry: [
      "Laundry",
      "laundry, washing, ironing, ironed, launderette, laundromat",
      "clothes, machine",
    ],
    plant: [
      "Plants",
      "plant, planted, planting, garden, gardening, seed, seedling, watered, repotted, allotment, weeding",
      "grow, pot",
    ],
    work: [
      "Work",
      "work, worked, working, job, office, meeting, boss, colleague, coworker, client, interview, overtime, shift",
      "briefcase, business",
    ],
    computer: [
      "Computer",
      "computer, laptop, email, coding, programming, spreadsheet, wfh, online, zoom",
      "screen, remote, code",
    ],
    study: [
      "Study",
      "study, studied, studying, school, class, classes, lesson, lecture, exam, homework, revision, university, college, learned, learnt, graduation, graduated",
      "learn, course",
    ],
    idea: [
      "Idea",
      "idea, inspired, inspiration, brainstorm, realised, realized, figured out, insight, eureka",
      "light bulb, plan",
    ],
    deadline: [
      "Busy",
      "busy, deadline, hectic, rush, rushed, rushing, running late, overdue, alarm, no time",
      "clock, time, late",
    ],
    money: [
      "Money",
      "money, payday, paid, salary, savings, budget, bills, rent, bank, tax, taxes, mortgage, expensive",
      "piggy bank, save",
    ],
    book: [
      "Reading",
      "book, read, reading, novel, library, bookshop, bookstore, chapter, poem, poetry",
      "writing",
    ],
    music: [
      "Music",
      "music, song, sang, singing, concert, gig, album, playlist, piano, guitar, choir, karaoke",
      "band, notes",
    ],
    film: [
      "Film",
      "film, movie, cinema, tv, telly, episode, series, popcorn, documentary, theatre, theater",
      "watch, show",
    ],
    games: [
      "Games",
      "game, gaming, video game, board game, chess, puzzle, jigsaw",
      "play, controller",
    ],
    art: [
      "Art",
      "art, paint, painted, painting, drew, drawing, sketch, sketched, museum, gallery, exhibition, craft, knitting, pottery",
      "palette, creative",
    ],
    exercise: [
      "Exercise",
      "exercise, exercised, gym, workout, work out, worked out, weights, lifting, training, pilates, fitness",
      "dumbbell",
    ],
    walk: [
      "Walk",
      "walk, walked, walking, stroll, run, ran, running, jog, jogged, jogging, steps, park, marathon",
      "shoe, trainers, sneakers",
    ],
    bike: ["Cycling", "bike, biked, biking, bicycle, cycled, cycling", "ride"],
    hike: [
      "Mountains",
      "hike, hiked, hiking, mountain, hill, trail, summit, climbed, climbing, camping, forest, woods, countryside",
      "nature, outdoors",
    ],
    beach: [
      "Beach",
      "beach, beaches, sea, seaside, ocean, coast, swim, swam, swimming, pool, lake, surfing",
      "holiday, vacation, parasol",
    ],
    sport: [
      "Sport",
      "sport, football, soccer, tennis, basketball, baseball, rugby, volleyball, cricket, golf, stadium",
      "ball, match, team",
    ],
    train: [
      "Train",
      "train, railway, station, commute, commuting, subway, metro, tram, bus",
      "transport, journey",
    ],
    car: [
      "Drive",
      "car, cars, drive, drove, driving, road trip, traffic, taxi, motorway, highway",
      "transport",
    ],
    plane: [
      "Travel",
      "travel, travelled, traveled, travelling, traveling, trip, flight, flew, flying, plane, airplane, airport, holiday, vacation, abroad, hotel",
      "journey",
    ],
    shopping: [
      "Shopping",
      "shop, shopped, shopping, bought, groceries, grocery, supermarket, market, mall, errand",
      "bag, buy",
    ],
    birthday: ["Birthday", "birthday, bday, cake, cupcake", "candle"],
    gift: ["Gift", "gift, presents, a present, surprise, parcel, christmas, xmas", "present, box"],
    party: [
      "Celebration",
      "party, parties, celebrate, celebrated, celebrating, celebration, wedding, festival, danced, dancing, fireworks, new year",
      "confetti",
    ],
  },
  endings: ["s"],
  ignored: "hot chocolate, hot dog, ran out, ran into, won't",
};
