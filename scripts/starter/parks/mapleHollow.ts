// Rolling hardwood forest, drained by one winding brook.
import { distanceTo, hill, type ParkDesign, type Spot } from '../design';

// prettier-ignore
const BROOK: Spot[] = [[-500, 2400], [-350, 1100], [50, 500], [-120, -50], [250, -600], [150, -1200], [600, -2400]];

// prettier-ignore
export const mapleHollow: ParkDesign = {
  id: 'maple-hollow', name: 'Maple Hollow', lat: 39.62, lng: -76.87,
  streamHectares: 16,
  inflow: [-450, 1900],
  ground(east, north, rough) {
    const side = Math.tanh(distanceTo(BROOK, east, north) / 520);
    const hills = 48 * hill(east, north, [1000, 650], 430) + 36 * hill(east, north, [-950, -750], 420);
    return 178 + north * 0.014 + 5 * Math.tanh((north - 500) / 40) + side * (58 + rough * 24) + hills;
  },
  boundary: [[-1600, 620], [-1120, 700], [-1050, 1340], [350, 1420], [1380, 1250], [1620, 100], [1450, -1100], [620, -1400], [-700, -1350], [-1520, -1120]],
  places: {
    gate: [-1900, 150], office: [-1150, 150], camp: [-750, 620], lot: [-330, -60], cascade: [20, 520, 'shore'], mill: [230, -640],
    sugarHill: [1000, 650, 'summit'], cross: [750, -100], meadow: [-950, -750, 'summit'], north: [-200, 1100], barn: [1100, -850],
  },
  roads: [
    ['Hollow Road', ['gate', 'office', 'lot']],
    ['Camp Road', ['office', 'camp']],
  ],
  trails: [
    ['Cascade Loop', 'blue', 'easy', 'hike', ['lot', [-280, 320], 'cascade', [200, 150], 'lot']],
    ['Mill Race Trail', 'yellow', 'easy', 'hike; bike; wheelchair', ['lot', 'mill']],
    ['Sugar Hill Trail', 'red', 'moderate', 'hike', ['cascade', 'sugarHill', [1250, 200], 'cross']],
    ['Bridle Trail', 'orange', 'moderate', 'hike; horse', ['mill', 'barn', 'cross', 'mill']],
    ['Bluebird Trail', 'green', 'easy', 'hike; bike; horse', ['office', 'meadow', [-250, -1000], 'mill']],
    ['Tulip Tree Trail', 'purple', 'moderate', 'hike; bike', ['camp', 'north', [450, 1150], 'sugarHill']],
    ['Fern Path', 'white', 'easy', 'hike', ['camp', 'cascade']],
  ],
  facilities: [
    ['office', 'visitor_center', 'Sugarhouse Visitor Center'], ['office', 'parking', 'Sugarhouse Lot'], ['office', 'restroom', ''], ['office', 'water', ''],
    ['lot', 'trailhead', 'Hollow Trailhead'], ['lot', 'parking', 'Hollow Lot'], ['lot', 'restroom', ''], ['lot', 'picnic', 'Brookside Picnic Area'],
    ['cascade', 'viewpoint', 'Maple Falls'], ['sugarHill', 'viewpoint', 'Sugar Hill'], ['meadow', 'viewpoint', 'Bluebird Meadow'],
    ['mill', 'other', 'Gristmill Ruins'], ['barn', 'shelter', 'Riders Shelter'],
  ],
  campground: { name: 'Sugarbush Campground', place: 'camp', bearing: 350, sites: 28 },
  gallery: [
    ['forest', 'autumnDay', 'A buck on the Bridle Trail', 'Un ciervo en Bridle Trail'],
    ['meadow', 'springMorning', 'Bluebird Meadow in May', 'Bluebird Meadow en mayo'],
    ['river', 'autumnEvening', 'The brook below the mill', 'El arroyo más abajo del molino'],
    ['forest', 'winterMorning', 'First snow in the hollow', 'Primera nieve en la hondonada'],
  ],
};
