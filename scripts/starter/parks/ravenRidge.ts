// A long mountain ridge with two summits, and a valley at its foot.
import { distanceTo, hill, type ParkDesign, type Spot } from '../design';

// prettier-ignore
const CREST: Spot[] = [[-900, -2600], [-100, -750], [300, 0], [620, 780], [1500, 2600]];
// prettier-ignore
const VALLEY: Spot[] = [[-2300, -2300], [-1750, -600], [-1400, 500], [-700, 2400]];

// prettier-ignore
export const ravenRidge: ParkDesign = {
  id: 'raven-ridge', name: 'Raven Ridge', lat: 39.625, lng: -78.6,
  streamHectares: 30,
  ground(east, north, rough) {
    const ridge = 210 * Math.exp(-((distanceTo(CREST, east, north) / 720) ** 1.5));
    const summits = 85 * hill(east, north, [620, 780], 380) + 60 * hill(east, north, [-100, -750], 340);
    return 290 + north * 0.012 + 30 * Math.tanh(distanceTo(VALLEY, east, north) / 350) + ridge + summits + rough * 18;
  },
  boundary: [[-1640, -1150], [-1560, 150], [-1150, 760], [-820, 1380], [500, 1440], [1480, 1320], [1620, 380], [1250, -420], [980, -1280], [-300, -1420]],
  places: {
    gate: [-1900, -350], office: [-1250, -250], camp: [-950, 420], northLot: [-450, 1080], southLot: [-1050, -950],
    gap: [300, 0], peak: [620, 780, 'summit'], rocks: [-100, -750, 'summit'], bench: [-300, 200], spring: [1050, -50], quarry: [600, -950],
  },
  roads: [
    ['Valley Road', ['gate', 'office', 'camp', 'northLot']],
    ['Sawmill Road', ['office', 'southLot']],
  ],
  trails: [
    ['Ridgeline Trail', 'white', 'moderate', 'hike', ['rocks', 'gap', 'peak']],
    ['Raven Rocks Trail', 'red', 'hard', 'hike', ['southLot', 'rocks']],
    ['Summit Trail', 'orange', 'hard', 'hike', ['northLot', [150, 1200], 'peak']],
    ['Wind Gap Trail', 'blue', 'moderate', 'hike; bike; horse', ['camp', 'bench', 'gap', 'spring']],
    ['Charcoal Road Trail', 'yellow', 'moderate', 'hike; bike; horse', ['southLot', [-620, -350], 'bench', 'northLot']],
    ['Sunrise Trail', 'purple', 'hard', 'hike', ['peak', [1250, 620], 'spring', 'quarry', 'rocks']],
    ['Chestnut Loop', 'green', 'easy', 'hike', ['office', [-1080, -560], [-850, -400], [-900, 20], 'office']],
  ],
  facilities: [
    ['office', 'visitor_center', 'Forest Office'], ['office', 'parking', 'Forest Office Lot'], ['office', 'restroom', ''], ['office', 'water', ''],
    ['northLot', 'trailhead', 'Summit Trailhead'], ['northLot', 'parking', 'Summit Lot'],
    ['southLot', 'trailhead', 'Raven Rocks Trailhead'], ['southLot', 'parking', 'Sawmill Lot'], ['southLot', 'restroom', ''], ['southLot', 'picnic', 'Sawmill Picnic Area'],
    ['peak', 'viewpoint', 'High Knob'], ['rocks', 'viewpoint', 'Raven Rocks'], ['gap', 'shelter', 'Wind Gap Shelter'], ['quarry', 'other', 'Climbing Wall'], ['spring', 'other', 'Cold Spring'],
  ],
  campground: { name: 'Dark Sky Campground', place: 'camp', bearing: 310, sites: 24 },
  gallery: [
    ['ridge', 'autumnEvening', 'Evening at Raven Rocks', 'Atardecer en Raven Rocks'],
    ['ridge', 'winterMorning', 'High Knob in January', 'High Knob en enero'],
    ['forest', 'night', 'Stars over Wind Gap', 'Estrellas sobre Wind Gap'],
    ['meadow', 'summerDay', 'The valley below the ridge', 'El valle al pie de la sierra'],
  ],
};
