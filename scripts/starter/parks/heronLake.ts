// A long lake among wooded hills.
import { distanceTo, hill, type ParkDesign, type Spot } from '../design';

// prettier-ignore
const LAKE: Spot[] = [[-850, -230], [-400, -80], [100, 50], [550, 330], [760, 640]];
// prettier-ignore
const COVE: Spot[] = [[0, 0], [150, -400], [120, -600]];

// prettier-ignore
export const heronLake: ParkDesign = {
  id: 'heron-lake', name: 'Heron Lake', lat: 39.665, lng: -77.87,
  waterLevelM: 214,
  streamHectares: 22,
  ground(east, north, rough) {
    const fromLake = Math.min(distanceTo(LAKE, east, north), distanceTo(COVE, east, north) + 90);
    const hills = 125 * hill(east, north, [-150, 1050], 480) + 85 * hill(east, north, [1150, -620], 470) + 40 * hill(east, north, [-900, -1500], 500);
    return 196 + 88 * Math.tanh(fromLake / 950) + hills + rough * (4 + 24 * Math.min(1, fromLake / 900) ** 2);
  },
  boundary: [[-1620, 760], [-1180, 1120], [-700, 1180], [-520, 1420], [700, 1440], [1380, 1230], [1600, 520], [1640, -820], [1250, -1330], [250, -1400], [-1050, -1290], [-1180, -820], [-1600, -560]],
  places: {
    gate: [-1900, 480], office: [-1300, 330], fork: [-1340, -120], ramp: [-1090, -300, 'shore'], beach: [-720, 80, 'shore'],
    camp: [-620, -700], campShore: [-450, -340, 'shore'], northLot: [-850, 640], northCove: [-60, 260, 'shore'],
    overlook: [-150, 1050, 'summit'], saddle: [350, 1220], inlet: [900, 880, 'shore'], eastShore: [820, 230, 'shore'],
    point: [360, -130, 'shore'], coveHead: [110, -800], knob: [1150, -620, 'summit'], shelter: [1380, 250], meadow: [-150, -1130],
  },
  roads: [
    ['Park Drive', ['gate', 'office', 'beach']],
    ['Camp Road', ['office', 'fork', [-1200, -560], 'camp']],
    ['Boat Ramp Road', ['fork', 'ramp']],
    ['Overlook Road', ['office', 'northLot']],
  ],
  trails: [
    ['Lakeshore Loop', 'blue', 'moderate', 'hike; bike', ['beach', 'northCove', [450, 620], 'inlet', 'eastShore', 'point', 'coveHead', 'campShore', 'ramp', 'beach']],
    ['Overlook Trail', 'red', 'moderate', 'hike', ['northLot', [-560, 900], 'overlook', 'saddle']],
    ['Laurel Steps', 'orange', 'hard', 'hike', ['northCove', [60, 650], 'overlook']],
    ['Kingfisher Trail', 'green', 'moderate', 'hike', ['saddle', [800, 1180], 'inlet']],
    ['Beach Path', 'yellow', 'easy', 'hike', ['northLot', 'beach']],
    ['Bald Knob Trail', 'orange', 'hard', 'hike', ['point', 'knob', [720, -1000], 'coveHead']],
    ['Old Mill Trail', 'purple', 'moderate', 'hike; bike; horse', ['inlet', [1280, 720], 'shelter', 'knob']],
    ['Spring Hollow Trail', 'white', 'easy', 'hike', ['eastShore', 'shelter']],
    ['Campers Path', 'yellow', 'easy', 'hike; wheelchair', ['camp', 'campShore']],
    ['Firefly Meadow Trail', 'green', 'easy', 'hike; bike; ski', ['camp', [-330, -800], 'meadow', 'coveHead']],
  ],
  facilities: [
    ['office', 'visitor_center', 'Nature Center'], ['office', 'parking', 'Nature Center Lot'], ['office', 'restroom', ''], ['office', 'water', ''],
    ['beach', 'trailhead', 'Lakeshore Trailhead'], ['beach', 'parking', 'Beach Lot'], ['beach', 'restroom', 'Beach House'], ['beach', 'other', 'Swimming Beach'],
    ['ramp', 'boat_ramp', 'West Boat Ramp'], ['ramp', 'parking', 'Boat Ramp Lot'],
    ['northLot', 'trailhead', 'Overlook Trailhead'], ['northLot', 'parking', 'Overlook Lot'],
    ['overlook', 'viewpoint', 'Heron Overlook'], ['knob', 'viewpoint', 'Bald Knob'], ['point', 'picnic', 'Picnic Point'],
    ['shelter', 'shelter', 'Old Mill Shelter'], ['inlet', 'viewpoint', 'Heron Rookery'],
  ],
  campground: { name: 'Lakeview Campground', place: 'camp', bearing: 195, sites: 48 },
  gallery: [
    ['lake', 'summerDusk', 'Paddling home at dusk', 'Remando de vuelta al anochecer'],
    ['ridge', 'summerSunrise', 'Sunrise from Heron Overlook', 'Amanecer desde Heron Overlook'],
    ['camp', 'night', 'A clear night at Lakeview Campground', 'Noche despejada en Lakeview Campground'],
    ['marsh', 'springDawn', 'A heron fishing the inlet', 'Una garza pesca en la ensenada'],
    ['lake', 'autumnDay', 'October on the water', 'Octubre en el agua'],
  ],
};
