// The words that place names are made of: their short forms, their Spanish, and those that carry little meaning.

const groups = (text: string) => text.split(/[,\n]/).map(group => group.trim().split(' '));
const wordSet = (text: string) => new Set(text.split(/\s+/));

/** Ways to write one word. */
export const SAME_WORDS =
  groups(`saint st, sainte ste, street st, mount mt, mountain mtn mt, mountains mtns mts, fort ft
  point pt, lake lk, creek crk cr ck, river riv rvr, island is isl isle, spring spg spr, springs spgs sprs, peak pk
  park pk prk, trail tr trl, road rd, highway hwy, parkway pkwy, avenue ave, drive dr, doctor dr, lane ln, route rte rt
  canyon cyn, valley vly, ridge rdg, branch br, brook brk, fork fk, beach bch, harbor harbour hbr, center centre ctr
  reservoir res, heights hts, junction jct, landing lndg ldg, overlook ovlk, meadow mdw, campground cg cpg campgrounds
  national natl nat, historic historical hist, memorial meml mem, monument mon, recreation recreational rec
  management mgmt, railroad rr railway, general gen, governor gov, captain capt, junior jr, little ltl, gray grey
  north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw, santa sta, forest frst
  one 1, two 2, three 3, four 4, five 5, six 6, seven 7, eight 8, nine 9, ten 10, eleven 11, twelve 12, thirteen 13
  fourteen 14, fifteen 15, sixteen 16, seventeen 17, eighteen 18, nineteen 19, twenty 20, thirty 30, forty 40, fifty 50
  hundred 100, thousand 1000, mile mi`);

/** Words for one kind of thing, in English and Spanish. */
export const LIKE_WORDS = groups(`falls waterfall waterfalls cascade cascada cascadas catarata cataratas salto
  lake lago, pond laguna estanque, lagoon laguna, reservoir embalse, river rio, creek arroyo brook stream, bay bahia
  mount mountain monte montana, mountains montanas sierra, hill cerro colina, peak pico summit cumbre, ridge cresta
  island isla, beach playa, point punta, cape cabo, shore costa orilla coast, harbor puerto, cove cala, valley valle
  canyon canon gorge garganta barranco, cliffs acantilados, rock roca piedra, rocks rocas, cave cueva cavern, dunes dunas
  forest bosque woods, marsh pantano swamp marisma, meadow pradera prado, springs manantiales, desert desierto
  fort fuerte, bridge puente, mill molino, lighthouse faro, garden jardin, monument monumento, battlefield batalla
  park parque, state estatal, national nacional, historic historico, refuge refugio, reserve preserve reserva
  trail sendero path camino vereda, loop circuito, overlook mirador viewpoint vista, campground campamento
  saint san santa santo, north norte, south sur, east este, west oeste, new nuevo nueva, old viejo, big grande
  green verde, red rojo roja, blue azul, white blanco blanca, black negro negra, yellow amarillo, orange naranja
  pine pino, oak roble, cedar cedro, eagle aguila, bear oso, deer venado ciervo, wolf lobo, heron garza`);

/** Initials that agencies use for kinds of land. */
export const LAND_INITIALS = new Map(
  groups(`sp state park, sf state forest, np national park, nf national forest, sb state beach, nm national monument
    wma wildlife management area, nwr national wildlife refuge, sra state recreation area, nra national recreation area
    shp state historic park, shs state historic site, nhp national historical park, nhs national historic site
    sna state natural area, snr state natural reserve, nrma natural resources management area, swa state wildlife area
    nea natural environment area, vc visitor center`).map(([initials, ...words]) => [initials, words]),
);

/** Words that say what kind of place it is. People leave them out, or pick the wrong one. */
export const DESIGNATIONS = wordSet(`state national county regional park parks forest area natural recreation wildlife
  management resources environment environmental conservation historic historical site memorial reserve preserve refuge
  scenic trail trails campground parque estatal nacional bosque reserva sendero campamento`);

export const NEAR_WORDS = wordSet('near around cerca close outside');

/** Words that a place need not match. */
export const FILLERS = wordSet(`a an the of and or with in at on by to for from near nearby around next close along into
  i me my we our us you it is are am be can could do does go going get have has having take bring want need like would
  find show see looking look search visit where what which that there some any all best good great nice top popular
  beautiful pretty fun place places spot spots somewhere destination area areas site sites state things please
  friendly allowed allow allows access available today tomorrow weekend day trip hours directions map info
  family families quiet peaceful relaxing scenic secluded really very nicest outdoor outdoors activities county region
  familia familiar tranquilo tranquila condado
  el la los las un una unos unas de del al y o con en para por cerca junto que donde hay puedo podemos se puede quiero
  busco buscar ir ver hacer llevar mi mis lugar lugares sitio sitios zona zonas mejor mejores bonito bonitos bueno
  buenos estatal estatales hoy permiten permitidos admiten tenga tengan como llegar`);
