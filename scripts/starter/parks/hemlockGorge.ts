// A river cut deep into a plateau, with a waterfall at the gorge's head.
import { distanceTo, hill, type ParkDesign, type Spot } from '../design';

// prettier-ignore
const RIVER: Spot[] = [[-2600, 700], [-1700, 520], [-1150, 250], [-650, 300], [-200, 0], [250, 120], [650, -250], [1150, -200], [1600, -600], [2600, -800]];

// prettier-ignore
export const hemlockGorge: ParkDesign = {
  id: 'hemlock-gorge', name: 'Hemlock Gorge', lat: 39.66, lng: -79.27,
  streamHectares: 26,
  inflow: [-2150, 610],
  ground(east, north, rough) {
    const bed = 668 - east * 0.022 - 22 * Math.tanh((east + 650) / 40);
    const plateau = 770 + 55 * hill(east, north, [300, 1150], 520) + 45 * hill(east, north, [-250, -1050], 520) + rough * 20;
    const wall = Math.tanh((distanceTo(RIVER, east, north) / (400 - 130 * Math.tanh((east + 650) / 400))) ** 1.5);
    return bed + (plateau - bed) * wall;
  },
  boundary: [[-1600, 1050], [-900, 1330], [150, 1440], [980, 1300], [1560, 620], [1640, -650], [1280, -1180], [200, -1400], [-820, -1330], [-1250, -700], [-1620, -320]],
  places: {
    gate: [-1850, 1250], office: [-1150, 900], fallsLot: [-850, 640], camp: [-350, 900], rimLot: [700, 520],
    falls: [-700, 200, 'shore'], bridge: [-1120, 190], pool: [180, 170], ford: [1150, -150], pulpit: [60, 520], eastRim: [1250, 330],
    southRim: [-450, -380], ledges: [600, -650], knob: [-250, -1050, 'summit'], summit: [300, 1150, 'summit'],
  },
  roads: [
    ['Gorge Road', ['gate', 'office', 'camp', [250, 780], 'rimLot']],
    ['Falls Road', ['office', 'fallsLot']],
  ],
  trails: [
    ['Falls Loop', 'blue', 'moderate', 'hike', ['fallsLot', [-950, 380], 'falls', 'bridge', [-1250, 520], 'fallsLot']],
    ['Gorge Trail', 'red', 'hard', 'hike', ['falls', [-200, 70], 'pool', [650, -170], 'ford']],
    ['North Rim Trail', 'yellow', 'moderate', 'hike; bike', ['fallsLot', 'pulpit', 'rimLot', 'eastRim']],
    ['Hundred Steps', 'orange', 'hard', 'hike', ['pulpit', 'pool']],
    ['Trout Run Trail', 'green', 'moderate', 'hike', ['eastRim', 'ford']],
    ['South Rim Trail', 'purple', 'moderate', 'hike', ['bridge', 'southRim', 'ledges', 'ford']],
    ['Old Growth Trail', 'green', 'moderate', 'hike; ski', ['southRim', 'knob', [300, -1080], 'ledges']],
    ['Fire Tower Trail', 'white', 'easy', 'hike; bike; ski', ['camp', 'summit', [850, 950], 'rimLot']],
  ],
  facilities: [
    ['office', 'visitor_center', 'Ranger Station'], ['office', 'parking', 'Ranger Station Lot'], ['office', 'water', ''],
    ['fallsLot', 'trailhead', 'Falls Trailhead'], ['fallsLot', 'parking', 'Falls Lot'], ['fallsLot', 'restroom', ''], ['fallsLot', 'picnic', 'Falls Picnic Area'],
    ['rimLot', 'trailhead', 'North Rim Trailhead'], ['rimLot', 'parking', 'North Rim Lot'], ['rimLot', 'restroom', ''],
    ['falls', 'viewpoint', 'Hemlock Falls'], ['pulpit', 'viewpoint', 'Pulpit Rock'], ['ledges', 'viewpoint', 'The Ledges'],
    ['pool', 'other', 'Emerald Pool'], ['bridge', 'other', 'Swinging Bridge'], ['knob', 'shelter', 'Old Growth Shelter'], ['summit', 'viewpoint', 'Fire Tower'],
  ],
  campground: { name: 'Tall Hemlocks Campground', place: 'camp', bearing: 335, sites: 30 },
  gallery: [
    ['gorge', 'summerSunrise', 'Hemlock Falls at first light', 'Hemlock Falls al alba'],
    ['forest', 'springMorning', 'Old hemlocks on the south rim', 'Viejas tsugas en el borde sur'],
    ['ridge', 'autumnDay', 'The view from Pulpit Rock', 'La vista desde Pulpit Rock'],
    ['gorge', 'winterMorning', 'The falls after snow', 'La cascada tras la nevada'],
  ],
};
