// A headland on the bay, with bluffs, a beach and a sheltered creek.
import { distanceTo, hill, type ParkDesign, type Spot } from '../design';

// prettier-ignore
const CREEK: Spot[] = [[-900, -900], [-100, -780], [350, -520], [700, -600]];

// prettier-ignore
export const otterPoint: ParkDesign = {
  id: 'otter-point', name: 'Otter Point', lat: 39.2, lng: -76.238,
  waterLevelM: 0.1,
  streamHectares: 24,
  ground(east, north, rough) {
    const coast = -380 + north * 0.16 - 850 * Math.exp(-(((north + 60) / 430) ** 2));
    const inland = Math.min(east - coast, distanceTo(CREEK, east, north) - 130 + east * 0.11);
    const upland = 14 + 20 * hill(east, north, [50, 900], 520) + 9 * hill(east, north, [-900, -60], 300) + rough * 6;
    return Math.tanh(inland / 260) * upland;
  },
  boundary: [[-1480, 60], [-900, 620], [-420, 1400], [820, 1420], [1500, 900], [1580, -500], [1150, -1300], [-620, -1380], [-820, -640], [-1350, -380]],
  places: {
    gate: [1880, 350], office: [1050, 250], fork: [350, 150], beach: [-520, 380, 'shore'], camp: [600, 720], ramp: [200, -400, 'shore'],
    point: [-1180, -70, 'shore'], cove: [-520, -500, 'shore'], bluff: [-120, 1000], head: [980, -620], south: [-300, -1080],
  },
  roads: [
    ['Bay Drive', ['gate', 'office', 'fork', 'beach']],
    ['Landing Road', ['fork', 'ramp']],
    ['Camp Road', ['office', 'camp']],
  ],
  trails: [
    ['Otter Point Loop', 'blue', 'easy', 'hike; wheelchair', ['beach', [-880, 180], 'point', 'cove', [-380, -50], 'beach']],
    ['Bluff Trail', 'red', 'moderate', 'hike', ['beach', 'bluff', 'camp']],
    ['Creekside Trail', 'green', 'easy', 'hike; bike', ['cove', 'ramp', 'head']],
    ['Holly Trail', 'yellow', 'easy', 'hike; bike; horse', ['office', [1280, -200], 'head']],
    ['Osprey Trail', 'orange', 'easy', 'hike; bike', ['head', [500, -1050], 'south']],
    ['Beach Walk', 'purple', 'easy', 'hike; bike; wheelchair', ['camp', 'fork']],
  ],
  facilities: [
    ['office', 'visitor_center', 'Bay Discovery Center'], ['office', 'parking', 'Discovery Center Lot'], ['office', 'restroom', ''],
    ['beach', 'trailhead', 'Otter Point Trailhead'], ['beach', 'parking', 'Beach Lot'], ['beach', 'restroom', 'Beach House'], ['beach', 'water', ''],
    ['ramp', 'boat_ramp', 'Otter Creek Landing'], ['ramp', 'parking', 'Landing Lot'],
    ['point', 'viewpoint', 'Sunset Point'], ['bluff', 'viewpoint', 'Fossil Bluff'], ['south', 'viewpoint', 'Osprey Platform'], ['cove', 'picnic', 'Cove Picnic Area'],
  ],
  campground: { name: 'Bayberry Campground', place: 'camp', bearing: 20, sites: 40 },
  gallery: [
    ['shore', 'summerDay', 'The swimming beach', 'La playa de baño'],
    ['bay', 'summerSunset', 'Sunset from the point', 'Puesta de sol desde la punta'],
    ['shore', 'springDawn', 'Dunes in the early morning', 'Dunas a primera hora'],
    ['bay', 'night', 'Moonlight on the bay', 'Luz de luna sobre la bahía'],
  ],
};
