import type { Strings } from '../pairs';

export const more = {
  safety: ['Safety', 'Seguridad'],
  sosDetails: ['Text your location, or call for help', 'Envía tu ubicación o pide ayuda'],
  contactCount_one: ['{{count}} saved', '{{count}} guardado'],
  contactCount_other: ['{{count}} saved', '{{count}} guardados'],
  parks: ['In the parks', 'En los parques'],
  you: ['You', 'Tú'],
  account: ['Account and backup', 'Cuenta y copia de seguridad'],
  noAccount: [
    'Optional. Sign in to back up your trips.',
    'Opcional. Inicia sesión para guardar una copia de tus viajes.',
  ],
  friends: ['Friends', 'Amigos'],
  friendsDetails: ['See where your group is', 'Mira dónde está tu grupo'],
  language: ['Language', 'Idioma'],
  units: ['Units', 'Unidades'],
  automatic: ['Automatic', 'Automático'],
  imperial: ['Miles', 'Millas'],
  metric: ['Kilometers', 'Kilómetros'],
  storage: {
    title: ['Storage', 'Almacenamiento'],
    maps: ['Offline maps', 'Mapas sin conexión'],
    cache: ['Cached pictures', 'Imágenes en caché'],
    free: ['{{size}} free on this phone', '{{size}} libres en este teléfono'],
    clear: ['Clear cached pictures', 'Borrar las imágenes en caché'],
    clearBody: [
      'Your tracks, waypoints and saved maps are not touched. Pictures load again when you are online.',
      'Tus recorridos, puntos y mapas guardados no se tocan. Las imágenes se cargan de nuevo cuando hay conexión.',
    ],
  },
  about: {
    title: ['About', 'Acerca de'],
    version: ['Version {{version}}', 'Versión {{version}}'],
    sample: [
      'This guide holds sample content. Parks marked “Sample park” are invented. Facts about real parks are model-labelled and unverified, so check with the park before you go.',
      'Esta guía tiene contenido de muestra. Los parques marcados «Parque de muestra» son inventados. Los datos de los parques reales fueron etiquetados por un modelo y no están verificados; consulta al parque antes de ir.',
    ],
    privacy: ['Your privacy', 'Tu privacidad'],
    notice: {
      local: [
        'Without an account, your position, tracks, photos and trips stay on this phone until you share them.',
        'Sin una cuenta, tu posición, recorridos, fotos y viajes se quedan en este teléfono hasta que los compartas.',
      ],
      account: [
        'With an account, they are backed up on the park agency’s own server, and no other visitor can see them. Deleting the account erases them.',
        'Con una cuenta, se copian en el servidor de la agencia de parques y ningún otro visitante puede verlos. Al eliminar la cuenta se borran.',
      ],
      friends: [
        'Friends see your position only while you share it with their group. Emergency contacts are never sent to the server.',
        'Tus amigos ven tu posición solo mientras la compartes con su grupo. Los contactos de emergencia nunca se envían al servidor.',
      ],
      maps: [
        'There are no ads and no tracking. A map that you have not saved is fetched as you look at it, so the server, or Google for its map, learns which area you view.',
        'No hay anuncios ni rastreo. Un mapa que no has guardado se descarga al mirarlo, así que el servidor, o Google para su mapa, sabe qué zona ves.',
      ],
    },
    credits: ['Credits', 'Créditos'],
    software: [
      'Terrain is drawn with Leaflet. Icons are from Material Design Icons. Magnetic declination is from the World Magnetic Model. Each photo is credited in its gallery.',
      'El relieve se dibuja con Leaflet. Los iconos son de Material Design Icons. La declinación magnética procede del Modelo Magnético Mundial. Cada foto lleva su crédito en la galería.',
    ],
  },
} satisfies Strings;
