// Tidal creeks winding through low marsh, below a terrace of pines.
import { distanceTo, hill, type ParkDesign, type Spot } from '../design';

const winding = (from: Spot, to: Spot, swayM: number, bends: number): Spot[] =>
  Array.from({ length: 41 }, (_, i) => [
    from[0] + ((to[0] - from[0]) * i) / 40 + Math.sin((i / 40) * bends * Math.PI) * swayM,
    from[1] + ((to[1] - from[1]) * i) / 40,
  ]);

// prettier-ignore
const CREEKS = [winding([-550, -1500], [-420, 450], 130, 5), winding([520, -1500], [650, 250], -110, 5), winding([-1650, -1500], [-1450, -200], 90, 4)];

// prettier-ignore
export const bitternMarsh: ParkDesign = {
  id: 'bittern-marsh', name: 'Bittern Marsh', lat: 38.262, lng: -76.785,
  waterLevelM: 0.1,
  streamHectares: 20,
  ground(east, north, rough) {
    const fromCreek = Math.min(...CREEKS.map(creek => distanceTo(creek, east, north))) - 42 + north * 0.034;
    const inland = Math.min(fromCreek, north + 1150 + rough * 160);
    const terrace = 4.5 * (1 + Math.tanh((north - 650) / 330));
    const hummocks = 3 * hill(east, north, [50, -600], 260) + 2.5 * hill(east, north, [-1000, -450], 240);
    return Math.tanh(inland / 110) * (1.9 + terrace + hummocks + rough * (0.9 + terrace * 0.35));
  },
  boundary: [[-1500, 900], [-700, 1380], [600, 1420], [1450, 1050], [1620, -200], [1400, -1300], [0, -1420], [-1300, -1300], [-1620, -200]],
  places: {
    gate: [500, 1750], office: [150, 850], camp: [-650, 900], ramp: [760, 60, 'shore'], lot: [80, 250], hummock: [50, -600, 'summit'],
    tower: [20, -1000], blind: [-1000, -450, 'summit'], westFork: [-850, 420], eastFork: [1050, 550], flats: [1150, -800],
  },
  roads: [
    ['Marsh Road', ['gate', 'office', 'lot']],
    ['Camp Road', ['office', 'camp']],
    ['Landing Road', ['office', 'eastFork', 'ramp']],
  ],
  trails: [
    ['Boardwalk Loop', 'blue', 'easy', 'hike; wheelchair', ['lot', [-160, -200], 'hummock', [320, -200], 'lot']],
    ['Tower Trail', 'red', 'easy', 'hike', ['hummock', 'tower']],
    ['Loblolly Trail', 'green', 'easy', 'hike; bike', ['lot', [-350, 600], 'westFork', 'camp']],
    ['Rail Island Loop', 'yellow', 'easy', 'hike', ['westFork', [-780, -100], 'blind', [-1220, 50], 'westFork']],
    ['Muskrat Trail', 'orange', 'easy', 'hike; bike', ['eastFork', [1380, -100], 'flats', 'ramp']],
    ['Landing Path', 'purple', 'easy', 'hike; wheelchair', ['lot', [550, 400], 'ramp']],
  ],
  facilities: [
    ['office', 'visitor_center', 'Wetland Center'], ['office', 'parking', 'Wetland Center Lot'], ['office', 'restroom', ''], ['office', 'water', ''],
    ['lot', 'trailhead', 'Boardwalk Trailhead'], ['lot', 'parking', 'Boardwalk Lot'], ['lot', 'restroom', ''],
    ['ramp', 'boat_ramp', 'Kayak Launch'], ['ramp', 'parking', 'Launch Lot'],
    ['tower', 'viewpoint', 'Observation Tower'], ['blind', 'viewpoint', 'Bird Blind'], ['flats', 'viewpoint', 'Sandpiper Flats'], ['hummock', 'picnic', 'Cedar Hummock'],
  ],
  campground: { name: 'Pine Island Campground', place: 'camp', bearing: 300, sites: 18 },
  gallery: [
    ['marsh', 'summerSunset', 'A heron at sundown', 'Una garza al caer el sol'],
    ['bay', 'springMorning', 'Where the creeks meet the river', 'Donde los esteros llegan al río'],
    ['marsh', 'autumnDay', 'Cordgrass turning gold', 'El espartillo se vuelve dorado'],
    ['marsh', 'night', 'The marsh under a full moon', 'La marisma bajo la luna llena'],
  ],
};
