import type { Strings } from '../pairs';

/** The part of `trips` that is about walks and the light to do them in. */
export const tripWalks = {
  shape: {
    loop: ['Loop', 'Circuito'],
    thereAndBack: ['There and back', 'Ida y vuelta'],
    oneWay: ['One way', 'Solo ida'],
  },
  leg: {
    trail: ['{{distance}} by trail', '{{distance}} por sendero'],
    climb: ['{{height}} up', '{{height}} de subida'],
    car: ['By car · {{distance}} in a straight line', 'En auto · {{distance}} en línea recta'],
    noTrail: [
      'No trail leads there · {{distance}} in a straight line',
      'No hay sendero hasta allí · {{distance}} en línea recta',
    ],
    to: ['To {{name}}', 'Hacia {{name}}'],
  },
  light: {
    sunrise: ['Sunrise {{time}}', 'Amanece {{time}}'],
    sunset: ['Sunset {{time}}', 'Puesta de sol {{time}}'],
    day: ['The sun does not set this day', 'Este día no se pone el sol'],
    night: ['The sun does not rise this day', 'Este día no sale el sol'],
    startBy: ['Start by {{time}} to be back in daylight', 'Para volver con luz, salida máxima: {{time}}'],
    finishBy: ['Start by {{time}} to finish in daylight', 'Para terminar con luz, salida máxima: {{time}}'],
    late: ['At this time you may finish after dark.', 'A esta hora podrías terminar de noche.'],
    tooLong: ['This is more walking than there is daylight.', 'Hay más caminata que horas de luz.'],
  },
  closure: {
    closed: ['Closed that day: {{names}}.', 'Cerrado ese día: {{names}}.'],
    rerouted: [
      'The walk above avoids it: {{now}} instead of {{was}}.',
      'La caminata de arriba lo evita: {{now}} en vez de {{was}}.',
    ],
    legRerouted: ['This way goes around it.', 'Este camino lo rodea.'],
    noWay: ['There is no way around the closure.', 'No hay forma de rodear el cierre.'],
    unmapped: [
      'The park’s map has no way along this walk any more.',
      'El mapa del parque ya no tiene un camino para esta caminata.',
    ],
    keep: ['Keep this way around', 'Conservar este desvío'],
    findAnother: ['Find another walk', 'Buscar otra caminata'],
  },
  suggest: {
    title: ['Suggest a walk', 'Sugerir una caminata'],
    hint: ['Loops that fit the time you have', 'Circuitos para el tiempo que tienes'],
    map: ['Map of the suggested walks', 'Mapa de las caminatas sugeridas'],
    from: ['From: {{name}}', 'Desde: {{name}}'],
    changeStart: ['Change it, or tap the map', 'Cámbialo o toca el mapa'],
    startAt: ['Where do you start?', '¿Dónde empiezas?'],
    orTap: ['You can also tap any trail on the map.', 'También puedes tocar cualquier sendero del mapa.'],
    tapped: ['Point on the map', 'Punto del mapa'],
    here: ['My position', 'Mi posición'],
    sameStart: ['The same start', 'El mismo inicio'],
    bike: ['By bike', 'En bici'],
    loopNamed: ['Loop by {{name}}', 'Circuito por {{name}}'],
    thereAndBackNamed: ['{{name}} and back', '{{name}}, ida y vuelta'],
    passes: ['Passes: {{name}}', 'Pasa por: {{name}}'],
    none: ['No walk fits', 'Ninguna caminata encaja'],
    noneBody: [
      'The open trails from here do not fill that time. Try another time or start.',
      'Los senderos abiertos desde aquí no llenan ese tiempo. Prueba otra duración u otro inicio.',
    ],
    add: ['Add to {{day}}', 'Añadir al {{day}}'],
  },
  draw: {
    title: ['Make a walk', 'Crear una caminata'],
    hint: ['Tap the map and it follows the trails', 'Toca el mapa y seguirá los senderos'],
    change: ['Change route', 'Cambiar la ruta'],
    map: ['Map for making a walk', 'Mapa para crear una caminata'],
    first: ['Tap a trail where you will start.', 'Toca un sendero donde vas a empezar.'],
    next: ['Now tap where you want to go.', 'Ahora toca adónde quieres ir.'],
    fromList: ['Add a point from a list', 'Añadir un punto de una lista'],
    point: ['Point {{number}}', 'Punto {{number}}'],
    closeLoop: ['Close the loop', 'Cerrar el circuito'],
    save: ['Save walk', 'Guardar la caminata'],
    named: ['Walk by {{name}}', 'Caminata por {{name}}'],
    unnamed: ['My walk', 'Mi caminata'],
    farFromTrail: ['There is no trail there. Tap closer to one.', 'Ahí no hay sendero. Toca más cerca de uno.'],
    notOpen: [
      'That trail is closed that day, or not open to you.',
      'Ese sendero está cerrado ese día o no permite ese uso.',
    ],
    noWay: [
      'No open trail leads there from your last point.',
      'Ningún sendero abierto llega ahí desde tu último punto.',
    ],
    tooManyPoints: [
      'This walk has too many turns to save. Split it in two.',
      'Esta caminata tiene demasiados giros para guardarla. Divídela en dos.',
    ],
  },
} satisfies Strings;
