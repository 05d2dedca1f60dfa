import type { Strings } from '../pairs';

export const journal = {
  show: ['What to show', 'Qué mostrar'],
  sections: {
    journal: ['Journal', 'Diario'],
    tracks: ['Tracks', 'Recorridos'],
    waypoints: ['Waypoints', 'Puntos'],
    maps: ['Maps', 'Mapas'],
  },
  trips: ['Trips', 'Viajes'],
  plan: ['Plan a trip', 'Planear un viaje'],
  files: ['Import and export', 'Importar y exportar'],
  upcoming: ['Upcoming trips', 'Próximos viajes'],
  past: ['Past visits', 'Visitas anteriores'],
  earlierPlans: ['Earlier plans', 'Planes anteriores'],
  parksVisited: ['Parks visited', 'Parques visitados'],
  parksOf: ['{{visited}} of {{total}}', '{{visited}} de {{total}}'],
  visits_one: ['Visit', 'Visita'],
  visits_other: ['Visits', 'Visitas'],
  photoCount_one: ['{{count}} photo', '{{count}} foto'],
  photoCount_other: ['{{count}} photos', '{{count}} fotos'],
  empty: {
    title: ['Your journal starts here', 'Tu diario empieza aquí'],
    body: [
      'Plan a trip, record a walk or take a photo, and each visit gathers itself on this page.',
      'Planea un viaje, graba una caminata o toma una foto, y cada visita se reunirá sola en esta página.',
    ],
  },
  noTracks: {
    title: ['No tracks yet', 'Aún no hay recorridos'],
    body: ['Tap Record on the map when you set out.', 'Toca Grabar en el mapa cuando salgas.'],
    action: ['Open the map', 'Abrir el mapa'],
  },
  visit: {
    edit: ['Edit title and note', 'Editar el título y la nota'],
    title: ['Title', 'Título'],
    note: ['Note', 'Nota'],
    addNote: ['Add a note', 'Añadir una nota'],
    share: ['Share your visit', 'Comparte tu visita'],
    ownView: [
      'Only you see every pin. A share follows each photo’s own setting.',
      'Solo tú ves todos los marcadores. Al compartir se respeta el ajuste de cada foto.',
    ],
    more: ['Show {{count}} more', 'Mostrar {{count}} más'],
    fromPlan: ['The plan', 'El plan'],
    seen: {
      plant_one: ['{{count}} plant', '{{count}} planta'],
      plant_other: ['{{count}} plants', '{{count}} plantas'],
      animal_one: ['{{count}} animal', '{{count}} animal'],
      animal_other: ['{{count}} animals', '{{count}} animales'],
      view_one: ['{{count}} view', '{{count}} vista'],
      view_other: ['{{count}} views', '{{count}} vistas'],
      other_one: ['{{count}} other place', '{{count}} lugar más'],
      other_other: ['{{count}} other places', '{{count}} lugares más'],
    },
  },
} satisfies Strings;
