import type { Strings } from '../pairs';

/** The part of `trips` that is about getting ready and leaving the plan with someone. */
export const tripSharing = {
  ready: {
    title: ['Ready for no signal', 'Listo para ir sin señal'],
    done: ['Done', 'Listo'],
    toDo: ['Needs attention', 'Pendiente'],
    saved: ['Maps and photos saved, {{size}}', 'Mapas y fotos guardados, {{size}}'],
    noMap: ['Saved. This park has no terrain map.', 'Guardado. Este parque no tiene mapa de relieve.'],
    saveMaps: ['Maps and photos not saved, {{size}}', 'Mapas y fotos sin guardar, {{size}}'],
    savePhotos: ['Some photos are not saved', 'Faltan fotos por guardar'],
    updated: ['Park information updated {{ago}}', 'Información del parque actualizada {{ago}}'],
    neverUpdated: ['Park information not updated yet', 'Información del parque aún sin actualizar'],
    noClosures: ['No trail closures on your dates', 'Sin cierres de senderos en tus fechas'],
    planOpen: ['No closure touches your plan', 'Ningún cierre afecta tu plan'],
    planClosed: ['A trail in your plan is closed', 'Un sendero de tu plan está cerrado'],
    locationOn: ['Location is on', 'Ubicación activada'],
    locationOff: ['Turn on location', 'Activa la ubicación'],
    locationRough: ['Turn on precise location', 'Activa la ubicación precisa'],
    whyLocation: [
      'The map needs your location to show where you are with no signal.',
      'El mapa necesita tu ubicación para mostrar dónde estás sin señal.',
    ],
    contact: ['Emergency contact saved', 'Contacto de emergencia guardado'],
    addContact: ['Add an emergency contact', 'Añade un contacto de emergencia'],
    fix: ['Get ready', 'Preparar todo'],
  },
  leave: {
    button: ['Share plan', 'Compartir plan'],
    title: ['Leave your plan', 'Deja tu plan'],
    notWatched: [
      'Send this to someone who will notice if you are late. The app does not watch for your return and alerts no one.',
      'Envíalo a alguien que note si te retrasas. La app no vigila tu regreso ni avisa a nadie.',
    ],
    backBy: ['Back by · {{day}}', 'Hora de regreso · {{day}}'],
    preview: ['What they will get', 'Lo que recibirá'],
    secret: [
      'The places of your private waypoints are left out.',
      'No se incluye la ubicación de tus puntos privados.',
    ],
    send: ['Send the plan', 'Enviar el plan'],
    more: ['Other ways', 'Otras formas'],
    calendar: ['Add to my calendar', 'Añadir a mi calendario'],
    ics: ['Send a calendar file', 'Enviar un archivo de calendario'],
    icsHint: ['For someone else’s calendar', 'Para el calendario de otra persona'],
    gpx: ['Send a GPX file', 'Enviar un archivo GPX'],
    gpxHint: ['Walks and stops, for a watch or GPS', 'Caminatas y paradas, para un reloj o GPS'],
  },
  text: {
    parkPhone: ['Park phone: {{phone}}', 'Teléfono del parque: {{phone}}'],
    campsite: ['Campsite: {{site}}', 'Sitio de acampada: {{site}}'],
    trailhead: ['Trailhead: {{place}}', 'Inicio: {{place}}'],
    route: ['Route: {{way}}', 'Ruta: {{way}}'],
    reachedBy: ['On foot: {{way}}', 'A pie: {{way}}'],
    backBy: ['Back by: {{day}}, {{time}} (park time)', 'Regreso previsto: {{day}}, {{time}} (hora del parque)'],
    ifLate: [
      'If you have not heard from me by then, call me, then the park. In an emergency call {{number}}.',
      'Si no sabes de mí a esa hora, llámame y luego llama al parque. En una emergencia, llama al {{number}}.',
    ],
    ifLateNoPhone: [
      'If you have not heard from me by then, call me. In an emergency call {{number}}.',
      'Si no sabes de mí a esa hora, llámame. En una emergencia, llama al {{number}}.',
    ],
    notWatched: ['No app or ranger is watching for my return.', 'Ninguna app ni guardaparques vigila mi regreso.'],
  },
} satisfies Strings;
