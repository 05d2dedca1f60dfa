import type { Strings } from '../pairs';

export const packs = {
  title: ['Offline maps', 'Mapas sin conexión'],
  download: ['Download maps', 'Descargar mapas'],
  update: ['Update', 'Actualizar'],
  pause: ['Pause', 'Pausar'],
  resume: ['Resume', 'Reanudar'],
  more: ['Choose maps to save', 'Elegir mapas para guardar'],
  find: ['Find a park', 'Buscar un parque'],
  actionFor: ['{{action}}: {{name}}', '{{action}}: {{name}}'],
  mapsOf: ['{{name}} maps', 'Mapas de {{name}}'],
  unlisted: ['Park no longer listed', 'Parque que ya no figura'],
  unpublished: [
    'No offline map has been published for this park.',
    'No se ha publicado un mapa sin conexión de este parque.',
  ],
  states: {
    downloading: ['Downloading maps', 'Descargando mapas'],
    ready: ['Maps saved', 'Mapas guardados'],
    outdated: ['Map update available', 'Hay un mapa más reciente'],
    failed: ['Download not finished', 'Descarga sin terminar'],
  },
  progress: ['{{percent}}% of {{size}}', '{{percent}} % de {{size}}'],
  worksOffline: ['Works with no signal', 'Funciona sin señal'],
  oldStillWorks: ['The saved map still works', 'El mapa guardado sigue funcionando'],
  stopped: {
    paused: ['Paused. What has arrived is kept.', 'En pausa. Lo descargado se conserva.'],
    interrupted: ['The app closed during the download.', 'La aplicación se cerró durante la descarga.'],
    connection: [
      'Needs connection. Try again when you have signal.',
      'Necesita conexión. Inténtalo de nuevo cuando tengas señal.',
    ],
    cellular: [
      'Paused because the phone switched to mobile data.',
      'En pausa porque el teléfono pasó a datos móviles.',
    ],
    diskFull: [
      'The phone is out of space. Free some, then resume.',
      'El teléfono no tiene espacio. Libera un poco y reanuda.',
    ],
    damaged: [
      'Part of the map arrived damaged or has just changed. Resume to fetch it again.',
      'Parte del mapa llegó dañada o acaba de cambiar. Reanuda para volver a descargarla.',
    ],
    withdrawn: ['This map is no longer published.', 'Este mapa ya no está publicado.'],
  },
  refused: {
    tooLarge: [
      'This map is {{size}}, over the limit of {{limit}} for one park.',
      'Este mapa ocupa {{size}}, más del límite de {{limit}} por parque.',
    ],
    overTotal: [
      'Saved maps are limited to {{limit}}. Delete {{over}} of other maps in My Trips first.',
      'Los mapas guardados no pueden superar {{limit}}. Elimina antes {{over}} de otros mapas en Mis viajes.',
    ],
    noSpace: [
      'The phone needs {{size}} more free space for this map.',
      'El teléfono necesita {{size}} más de espacio libre para este mapa.',
    ],
  },
  cellular: {
    title: ['Download on mobile data?', '¿Descargar con datos móviles?'],
    body: [
      'You are not on Wi-Fi. This will use about {{size}} of your data plan.',
      'No estás en una red wifi. Se usarán unos {{size}} de tu plan de datos.',
    ],
    yes: ['Use mobile data', 'Usar datos móviles'],
  },
  deleteBody: [
    'Its terrain will not show without signal until you download it again. Your tracks and waypoints stay.',
    'Su relieve no se verá sin señal hasta que lo descargues de nuevo. Tus recorridos y puntos se conservan.',
  ],
  storage: {
    used: ['{{used}} of {{limit}} used', '{{used}} de {{limit}} en uso'],
    count_one: ['{{count}} park saved', '{{count}} parque guardado'],
    count_other: ['{{count}} parks saved', '{{count}} parques guardados'],
    free: ['{{size}} free on this phone', '{{size}} libres en este teléfono'],
  },
  empty: {
    title: ['No maps saved', 'No hay mapas guardados'],
    body: [
      'Download a park’s maps before you go, and they work with no signal.',
      'Descarga los mapas de un parque antes de salir y funcionarán sin señal.',
    ],
  },
  suggested: ['Favorite and featured parks', 'Parques favoritos y destacados'],
} satisfies Strings;
