// What people type, in English and Spanish, for each thing that a destination can offer. Plurals need no entry.
import type { ACTIVITY_CODES, AMENITY_CODES, CATEGORY_CODES } from '../model';
import { valueOfTag, type Tag } from './tags';
import { phraseKey } from './words';

type CodeTag =
  | `activity:${(typeof ACTIVITY_CODES)[number]}`
  | `category:${(typeof CATEGORY_CODES)[number]}`
  | `amenity:${(typeof AMENITY_CODES)[number]}`;

const FOR_CODES: Record<CodeTag, string> = {
  'activity:hiking':
    'hike, walk, walking, stroll, trek, trekking, backpacking, running, trail running, jogging, senderismo, caminata, caminar, excursión, paseo, pasear, correr',
  'activity:camping':
    'camp, campground, campsite, tent, tenting, tent camping, rv, camper, overnight, acampar, acampada, campamento, carpa, tienda de campaña, pernoctar',
  'activity:swimming': 'swim, swimming hole, bathing, nadar, natación, bañarse, balneario',
  'activity:fishing': 'fish, angling, angler, fly fishing, pesca, pescar',
  'activity:paddling':
    'paddle, kayak, kayaking, canoe, canoeing, paddleboard, paddleboarding, sup, rafting, rowing, remo, remar, canoa, piragua, piragüismo, canotaje',
  'activity:boating': 'boat, sail, sailing, motorboat, navegar, navegación, bote, barco, lancha, velero, paseo en bote',
  'activity:biking':
    'bike, bicycle, bicycling, cycling, cycle, mtb, mountain bike, mountain biking, bike ride, bike riding, ciclismo, bici, bicicleta, ciclismo de montaña, montar en bicicleta, andar en bicicleta',
  'activity:horseback riding':
    'horse, horseback, horse riding, equestrian, bridle, caballo, cabalgar, cabalgata, equitación, montar a caballo, paseo a caballo',
  'activity:picnicking':
    'picnic, picnic table, bbq, barbecue, grill, cookout, merendero, día de campo, parrilla, asado',
  'activity:birding':
    'bird, birdwatching, birdwatch, ave, pájaro, observación de aves, avistamiento de aves, observar aves',
  'activity:hunting': 'hunt, caza, cazar, cacería',
  'activity:climbing': 'climb, rock climbing, bouldering, escalada, escalar, escalada en roca',
  'activity:skiing': 'ski, cross country ski, cross country skiing, xc skiing, nordic, esquí, esquiar, esquí de fondo',
  'activity:stargazing':
    'stars, stargaze, astronomy, dark sky, night sky, milky way, estrellas, astronomía, observación de estrellas',
  'activity:history': 'historic, historical, heritage, historia, histórico',
  'activity:off-roading': 'off road, atv, ohv, orv, utv, 4x4, 4wd, jeep, dirt bike, todoterreno, cuatrimoto',
  'category:state park': 'sp, parque estatal, parques estatales',
  'category:state forest': 'sf, bosque estatal, bosques estatales',
  'category:natural area': 'nature reserve, nature preserve, área natural, áreas naturales, reserva natural',
  'category:historic site': 'historic, historical, historical site, histórico, sitio histórico, sitios históricos',
  'category:lake': 'pond, reservoir, lakefront, lago, laguna, embalse',
  'category:river': 'stream, riverfront, río',
  'category:waterfall': 'falls, cascade, cascada, catarata, salto de agua',
  'category:beach': 'seaside, ocean, playa, océano',
  'category:bay': 'bahía, estuary',
  'category:mountain': 'summit, montaña, cumbre',
  'category:gorge': 'canyon, ravine, cañón, garganta, desfiladero, barranco',
  'category:marsh': 'wetland, swamp, bog, pantano, marisma, humedal, ciénaga',
  'category:forest': 'woods, woodland, bosque',
  'category:rail trail': 'vía verde',
  'amenity:restrooms': 'restroom, toilet, bathroom, wc, baño, aseo, sanitario',
  'amenity:drinking water': 'potable water, water fountain, agua potable',
  'amenity:showers': 'shower, hot shower, bathhouse, ducha, regadera',
  'amenity:electric hookups':
    'electric, electricity, electric hookup, hookup, rv hookup, electricidad, conexión eléctrica, conexiones eléctricas',
  'amenity:dump station': 'rv dump, estación de vaciado, estación de descarga',
  'amenity:pets allowed': 'pet, dog, puppy, dog friendly, pet friendly, perro, mascota',
  'amenity:cabins': 'cabin, cottage, yurt, lodging, cabaña',
  'amenity:playground': 'kid, children, play area, parque infantil, juegos infantiles, área de juegos, niños',
  'amenity:visitor center':
    'visitor centre, visitors center, nature center, ranger station, centro de visitantes, centros de visitantes',
  'amenity:boat ramp': 'boat launch, launch, ramp, slipway, rampa, rampa para botes, embarcadero',
  'amenity:boat rental':
    'rental, rent, boat hire, kayak rental, canoe rental, rent a boat, rent a kayak, rent a canoe, alquiler, alquilar, alquiler de botes, alquiler de kayaks',
  'amenity:camp store': 'store, shop, firewood, tienda, leña',
  'amenity:picnic shelters': 'picnic shelter, pavilion, gazebo, pabellón',
  'amenity:wheelchair access':
    'wheelchair, accessible, wheelchair accessible, accessibility, ada, handicap, handicapped, disabled, stroller, accesible, silla de ruedas',
};

const FOR_TRAILS_AND_SITES: Partial<Record<Tag, string>> = {
  'kind:park': 'parque',
  'kind:trail': 'path, route, sendero, ruta, vereda',
  'difficulty:easy': 'beginner, gentle, flat, fácil, sencillo, sencilla, principiante',
  'difficulty:moderate': 'intermediate, medium, moderado, moderada, intermedio',
  'difficulty:hard': 'difficult, strenuous, challenging, tough, difícil, exigente',
  'length:short': 'quick, corto, corta',
  'length:long': 'largo, larga',
  'shape:loop': 'circuit, circular, circuito',
  'site:viewpoint': 'view, overlook, vista, scenic view, mirador',
  'site:trailhead': 'inicio de sendero',
  'site:parking': 'parking lot, car park, estacionamiento, aparcamiento',
  'site:shelter': 'lean to, refugio',
};

let phrases: [string, Tag][] | undefined;

/** Every phrase's key with its tag; a code is a phrase for itself. Made on first use, to keep it out of start-up. */
export function knownPhrases(): [string, Tag][] {
  phrases ??= (Object.entries({ ...FOR_CODES, ...FOR_TRAILS_AND_SITES }) as [Tag, string][]).flatMap(([tag, list]) =>
    [valueOfTag(tag), ...list.split(',')].map((phrase): [string, Tag] => [phraseKey(phrase), tag]),
  );
  return phrases;
}

/** Other names for a region called after a side of the state. */
export const COMPASS_REGIONS = [
  ['north', 'northern', 'norte'],
  ['south', 'southern', 'sur'],
  ['east', 'eastern', 'este', 'oriental'],
  ['west', 'western', 'oeste', 'occidental'],
  ['central', 'centro'],
];
