import type { Strings } from '../pairs';

export const recording = {
  record: ['Record', 'Grabar'],
  recordTrack: ['Record a track', 'Grabar un recorrido'],
  activity: ['Activity', 'Actividad'],
  start: ['Start recording', 'Empezar a grabar'],
  pause: ['Pause', 'Pausar'],
  resume: ['Resume', 'Reanudar'],
  stop: ['Stop', 'Detener'],
  running: ['Recording', 'Grabando'],
  paused: ['Paused', 'En pausa'],
  defaultName: ['{{activity}}, {{day}}', '{{activity}}, {{day}}'],
  needsLocation: [
    'Recording needs your location to draw your track.',
    'Para grabar se necesita tu ubicación y así trazar tu recorrido.',
  ],
  onScreenOnly: ['Records only while the app is on screen.', 'Solo graba con la app en pantalla.'],
  screenHeld: ['Records only on screen, so the screen stays on.', 'Solo graba en pantalla, que seguirá encendida.'],
  weak: ['Weak GPS. No points are added until it improves.', 'GPS débil. No se añaden puntos hasta que mejore.'],
  notSaving: ['Track not being saved', 'El recorrido no se está guardando'],
  notWritten: [
    'The newest points are not saved yet. {{cause}}',
    'Los últimos puntos aún no se han guardado. {{cause}}',
  ],
  battery: {
    title: ['Recording uses more battery', 'Grabar consume más batería'],
    background: [
      'GPS keeps running in the background and can drain the battery heavily. Start with a full charge. Recording stops and saves by itself after 12 hours.',
      'El GPS sigue activo en segundo plano y puede gastar mucha batería. Empieza con la carga completa. La grabación se detiene y se guarda sola a las 12 horas.',
    ],
    onScreen: [
      'GPS can drain the battery heavily. This version cannot record in the background, so leave the app open: the screen stays on until you pause. Recording stops and saves by itself after 12 hours.',
      'El GPS puede gastar mucha batería. Esta versión no puede grabar en segundo plano, así que deja la app abierta: la pantalla sigue encendida hasta que pauses. La grabación se detiene y se guarda sola a las 12 horas.',
    ],
  },
  notification: {
    title: ['Recording your track', 'Grabando tu recorrido'],
    text: ['GPS is on. Tap to pause or stop.', 'El GPS está activo. Toca para pausar o detener.'],
  },
  interrupted: {
    title: ['Your recording was interrupted', 'Tu grabación se interrumpió'],
    body: ['{{distance}} in {{time}} is safe on this phone.', 'Hay {{distance}} en {{time}} a salvo en este teléfono.'],
    later: ['Decide later', 'Decidir más tarde'],
  },
  saved: {
    atLimit: [
      'Recording reached 12 hours, so it was stopped and saved.',
      'La grabación llegó a 12 horas; se detuvo y se guardó.',
    ],
    recovered: ['Your last track was saved.', 'Se guardó tu último recorrido.'],
    view: ['View', 'Ver'],
  },
  track: {
    map: ['Map of {{name}}', 'Mapa de {{name}}'],
    noPoints: [
      'No position was recorded, so there is no line to show.',
      'No se registró ninguna posición, así que no hay línea que mostrar.',
    ],
    imported: ['Imported', 'Importado'],
    moving: ['Moving', 'En marcha'],
    pace: ['Pace', 'Ritmo'],
    speed: ['Avg speed', 'Vel. media'],
    profile: ['Elevation', 'Elevación'],
    splits: ['Splits', 'Parciales'],
    waypoints: ['Waypoints', 'Puntos'],
    deleteBody: [
      'Its waypoints and photos are kept. This cannot be undone.',
      'Sus puntos y fotos se conservan. Esto no se puede deshacer.',
    ],
  },
} satisfies Strings;
