import type { FileFaultCode } from '@guide/core/formats';
import type { Strings } from '../pairs';

export const sharing = {
  title: {
    visit: ['Share your visit', 'Comparte tu visita'],
    track: ['Share your track', 'Comparte tu recorrido'],
    waypoint: ['Share your photo', 'Comparte tu foto'],
  },
  preview: ['Preview of the picture: {{title}}', 'Vista previa de la imagen: {{title}}'],
  drawing: ['Drawing the picture…', 'Dibujando la imagen…'],
  preparing: ['Preparing the file…', 'Preparando el archivo…'],
  saved: ['Saved to your downloads.', 'Guardado en tus descargas.'],
  savedAndCopied: [
    'Saved to your downloads. The caption is copied.',
    'Guardado en tus descargas. El texto está copiado.',
  ],
  shape: {
    label: ['Picture shape', 'Forma de la imagen'],
    square: ['Square', 'Cuadrada'],
    story: ['Story', 'Historia'],
    wide: ['Wide', 'Ancha'],
  },
  place: {
    photos: ['Show where photos were taken', 'Mostrar dónde se tomaron las fotos'],
    waypoint: ['Show where this was taken', 'Mostrar dónde se tomó'],
    of: ['Place shown for {{title}}', 'Lugar mostrado de {{title}}'],
    allPinned: ['Photos are pinned on the map.', 'Las fotos aparecen marcadas en el mapa.'],
    somePinned: [
      '{{pinned}} of {{total}} places are pinned. The rest keep their own, stricter setting.',
      '{{pinned}} de {{total}} lugares están marcados. Los demás mantienen su ajuste, más estricto.',
    ],
    nonePinned: ['Photos are not pinned on the map.', 'Las fotos no aparecen marcadas en el mapa.'],
    hidden: ['No map, route or park is shown.', 'No se muestra el mapa, la ruta ni el parque.'],
    oneExact: ['Anyone who gets this can find the spot.', 'Quien lo reciba podrá encontrar el lugar.'],
    onePark: ['The park is named, and nothing closer.', 'Se nombra el parque y nada más preciso.'],
    oneHidden: ['No place is named.', 'No se nombra ningún lugar.'],
    routeStillShows: ['The route still shows where you walked.', 'La ruta sigue mostrando por dónde pasaste.'],
    detourLeftOut: [
      'Your detour to a private place is left out of the route and its figures.',
      'Tu desvío a un lugar privado se omite de la ruta y de sus cifras.',
    ],
  },
  photos: {
    choose: ['Choose photos', 'Elegir fotos'],
    chosen: ['{{chosen}} of {{total}} included', '{{chosen}} de {{total}} incluidas'],
    privateLeftOut: ['Those with a private place start left out.', 'Las de lugar privado se omiten al principio.'],
    include: ['Include {{title}}', 'Incluir {{title}}'],
    includeNumbered: ['Include {{title}}, photo {{number}}', 'Incluir {{title}}, foto {{number}}'],
  },
  trim: {
    label: ['Hide where the track starts and ends', 'Ocultar dónde empieza y termina el recorrido'],
    on: [
      'An end lies outside a park, so at least {{distance}} around it is cut from the map, files and figures.',
      'Un extremo queda fuera de un parque, así que se recortan al menos {{distance}} a su alrededor del mapa, los archivos y las cifras.',
    ],
    nothingLeft: [
      'The whole track lies close to an end outside a park, so none of it is shown.',
      'Todo el recorrido está cerca de un extremo fuera de un parque, así que no se muestra.',
    ],
    off: [
      'The whole track is shown, and may lead to your door.',
      'Se muestra todo el recorrido y podría llevar a tu puerta.',
    ],
  },
  gpx: {
    attachTrack: ['Attach the track as a GPX file', 'Adjuntar el recorrido como archivo GPX'],
    attachPlaces: ['Attach the place as a GPX file', 'Adjuntar el lugar como archivo GPX'],
    noTimes: [
      'Its times are left out, so that a stop cannot mark a private place.',
      'Se omiten sus horas para que una parada no delate un lugar privado.',
    ],
  },
  other: {
    title: ['Other ways to send it', 'Otras formas de enviarlo'],
    page: ['Web page', 'Página web'],
    pageWhy: ['One file that opens anywhere, with no app', 'Un archivo que se abre en cualquier lugar, sin la app'],
    kmz: ['KMZ with photos', 'KMZ con fotos'],
    kmzWhy: ['For Google Earth and other map programs', 'Para Google Earth y otros programas de mapas'],
    gpx: ['GPX file alone', 'Solo el archivo GPX'],
    gpxWhy: ['For a GPS watch or a friend’s map app', 'Para un reloj GPS o la app de mapas de un amigo'],
    caption: ['Copy caption', 'Copiar el texto'],
    captionWhy: [
      'Some apps drop the text beside a picture',
      'Algunas apps descartan el texto que acompaña a la imagen',
    ],
  },
  story: {
    brand: ['State Park Outdoor Guide', 'Guía de parques estatales'],
    dayAt: ['A day at {{park}}', 'Un día en {{park}}'],
    dayOut: ['A day outside', 'Un día al aire libre'],
    daysOut: ['Days outside', 'Unos días al aire libre'],
    photos_one: ['Photo', 'Foto'],
    photos_other: ['Photos', 'Fotos'],
    elevation: ['Elevation', 'Altitud'],
    coordinates: ['Coordinates', 'Coordenadas'],
    trails: ['Trails walked', 'Senderos recorridos'],
    seen: ['What we saw', 'Lo que vimos'],
    map: ['Map of the visit', 'Mapa de la visita'],
    mapCredit: ['Map: {{source}}', 'Mapa: {{source}}'],
  },
  later: {
    why: [
      'Posts and email need data. A text message, or sending to a phone nearby, works without it.',
      'Las publicaciones y el correo necesitan datos. Un mensaje de texto o el envío a un teléfono cercano funcionan sin ellos.',
    ],
    choose: ['Share later', 'Compartir más tarde'],
    openAnyway: ['Open anyway', 'Abrir de todos modos'],
    kept: [
      'Kept in My Trips. Send it when you have a connection.',
      'Guardado en Mis viajes. Envíalo cuando tengas conexión.',
    ],
    ready: ['Ready to share: {{title}}', 'Listo para compartir: {{title}}'],
    heading: ['Waiting to be shared', 'Pendiente de compartir'],
    discard: ['Discard {{title}}', 'Descartar {{title}}'],
    dropped: [
      '“{{title}}” no longer waits to be shared, because something in it changed.',
      '«{{title}}» ya no está pendiente de compartir porque algo cambió en su contenido.',
    ],
  },
  position: {
    title: ['My location', 'Mi ubicación'],
    needsLocation: [
      'Sharing your position needs your location.',
      'Para compartir tu posición se necesita tu ubicación.',
    ],
    finding: ['Finding your position…', 'Buscando tu posición…'],
    none: [
      'No GPS fix yet. Move to open sky and try again.',
      'Aún no hay señal GPS. Busca cielo abierto e inténtalo de nuevo.',
    ],
    now: [
      'My location: {{coordinates}} ({{accuracy}}), {{time}}',
      'Mi ubicación: {{coordinates}} ({{accuracy}}), {{time}}',
    ],
    old: [
      'My last known location, {{age}}: {{coordinates}} ({{accuracy}}), {{time}}',
      'Mi última ubicación conocida, {{age}}: {{coordinates}} ({{accuracy}}), {{time}}',
    ],
    inPark: ['In {{park}}', 'En {{park}}'],
    nearPark: ['Near {{park}}', 'Cerca de {{park}}'],
    onTrail: ['On {{trail}}', 'En {{trail}}'],
    offTrail: ['{{distance}} from {{trail}}', 'A {{distance}} de {{trail}}'],
  },
  errors: {
    unreadablePhoto: [
      'This photo cannot be read here. If it is HEIC, save it as JPEG first.',
      'Esta foto no se puede leer aquí. Si es HEIC, guárdala primero como JPEG.',
    ],
    photoTooLarge: ['This photo is larger than {{limit}} MB.', 'Esta foto ocupa más de {{limit}} MB.'],
    studio: ['The picture could not be drawn. Try again.', 'No se pudo dibujar la imagen. Inténtalo de nuevo.'],
  },
  faults: {
    empty: ['The file is empty.', 'El archivo está vacío.'],
    tooLarge: ['The file is larger than {{limit}} MB.', 'El archivo ocupa más de {{limit}} MB.'],
    notGpx: [
      'The file is not GPX. Ask for it as a GPX export.',
      'El archivo no es GPX. Pide que lo exporten como GPX.',
    ],
    otherFormat: [
      'The file is {{kind}}, not GPX. Ask for it as a GPX export.',
      'El archivo es {{kind}}, no GPX. Pide que lo exporten como GPX.',
    ],
    notUtf8: [
      'The file’s text encoding cannot be read. Save it as UTF-8.',
      'No se puede leer la codificación del archivo. Guárdalo como UTF-8.',
    ],
    cutShort: [
      'The file ends too early. It may have been cut off while being sent.',
      'El archivo termina antes de tiempo. Puede que se cortara al enviarlo.',
    ],
    brokenXml: [
      'The file is damaged after point {{point}}: its XML tags do not match.',
      'El archivo está dañado después del punto {{point}}: sus etiquetas XML no coinciden.',
    ],
    badPosition: [
      'Point {{point}} has no valid position: “{{value}}”.',
      'El punto {{point}} no tiene una posición válida: «{{value}}».',
    ],
    badTime: [
      'Point {{point}} has a time that cannot be read: “{{value}}”.',
      'El punto {{point}} tiene una hora que no se puede leer: «{{value}}».',
    ],
    tooManyPoints: ['A track has more than {{limit}} points.', 'Un recorrido tiene más de {{limit}} puntos.'],
    tooManyItems: [
      'The file has more than {{limit}} tracks and waypoints.',
      'El archivo tiene más de {{limit}} recorridos y puntos.',
    ],
    nothingInside: ['The file has no tracks, routes or waypoints.', 'El archivo no tiene recorridos, rutas ni puntos.'],
    archiveTooLarge: [
      'An archive can hold at most {{limit}} GB.',
      'Un archivo personal admite {{limit}} GB como máximo.',
    ],
    notArchive: [
      'This zip was not exported from this app. If it holds a GPX file, unzip it first.',
      'Este zip no se exportó desde esta app. Si contiene un archivo GPX, descomprímelo primero.',
    ],
    archiveDamaged: [
      'The archive is damaged: {{entry}} is missing or cannot be read.',
      'El archivo está dañado: {{entry}} falta o no se puede leer.',
    ],
  } satisfies Record<FileFaultCode, [string, string]>,
  receive: {
    title: ['Open a file', 'Abrir un archivo'],
    emptyTitle: ['Bring in a walk', 'Trae un recorrido'],
    emptyBody: [
      'Open a GPX file from a friend or another app, or an archive made with Export everything.',
      'Abre un archivo GPX de un amigo o de otra app, o un archivo creado con Exportar todo.',
    ],
    choose: ['Choose a file', 'Elegir un archivo'],
    chooseAnother: ['Choose another file', 'Elegir otro archivo'],
    reading: ['Reading {{name}}…', 'Leyendo {{name}}…'],
    failed: ['Cannot open {{name}}', 'No se puede abrir {{name}}'],
    map: ['Map of the file', 'Mapa del archivo'],
    keep: ['Keep in My Trips', 'Guardar en Mis viajes'],
    kept: ['Kept in My Trips.', 'Guardado en Mis viajes.'],
    alreadyKept: ['This is already in My Trips.', 'Esto ya está en Mis viajes.'],
    notChecked: [
      'The park has not checked this route. Watch for closures and private land.',
      'El parque no ha revisado esta ruta. Atención a los cierres y a la propiedad privada.',
    ],
    more: ['and {{count}} more', 'y {{count}} más'],
  },
  archive: {
    export: ['Export everything', 'Exportar todo'],
    exportWhy: ['One archive to keep, or to move to a new phone', 'Un archivo para guardar o pasar a otro teléfono'],
    import: ['Open a GPX file or archive', 'Abrir un GPX o un archivo personal'],
    importWhy: ['From a friend, another app or your old phone', 'De un amigo, de otra app o de tu teléfono anterior'],
    complete: [
      'This personal archive is complete. It holds the exact place and time of every waypoint, hidden ones too, your untrimmed tracks and your emergency contacts. Keep it to yourself.',
      'Este archivo personal está completo. Contiene el lugar y la hora exactos de cada punto, incluidos los ocultos, tus recorridos sin recortar y tus contactos de emergencia. No lo compartas.',
    ],
    howToRestore: [
      'To restore it, open this zip from My Trips in the app. The gpx folder opens in other map programs.',
      'Para restaurarlo, abre este zip desde Mis viajes en la app. La carpeta gpx se abre en otros programas de mapas.',
    ],
    confirm: ['Export', 'Exportar'],
    fileName: ['My park guide archive {{date}}', 'Mi archivo de la guía de parques {{date}}'],
    madeOn: ['Archive of {{date}}', 'Archivo del {{date}}'],
    merges: [
      'Nothing on this phone is removed. Where both hold an item, the later edit stays.',
      'No se elimina nada de este teléfono. Si un elemento está en ambos, se conserva la edición más reciente.',
    ],
    noRoomForContacts: [
      'This phone keeps {{limit}} emergency contacts at most, so these will not be imported: {{names}}',
      'Este teléfono guarda {{limit}} contactos de emergencia como máximo, así que estos no se importarán: {{names}}',
    ],
    restore: ['Import everything', 'Importar todo'],
    restoring: ['Importing…', 'Importando…'],
    restored: ['The archive is imported.', 'El archivo se importó.'],
  },
} satisfies Strings;
