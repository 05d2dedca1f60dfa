import type { Strings } from '../pairs';

export const friends = {
  title: ['Friends', 'Amigos'],
  why: [
    'Sign in to see where friends and family are in the parks. Nobody sees you until you choose to share.',
    'Inicia sesión para ver dónde están tus amigos y familiares en los parques. Nadie te ve hasta que decidas compartir.',
  ],
  privacy: [
    'Joining a group shares nothing. You choose which group sees you, and for how long.',
    'Unirte a un grupo no comparte nada. Tú eliges qué grupo te ve y durante cuánto tiempo.',
  ],
  needsLocation: [
    'The group can see where you are only if the app can.',
    'El grupo solo puede ver dónde estás si la aplicación también puede.',
  ],
  targetGone: ['Your friend is no longer sharing their position.', 'Esa persona ya no comparte su posición.'],
  target: ['{{name}}, at {{time}}', '{{name}} ({{time}})'],
  none: {
    title: ['No groups yet', 'Aún no hay grupos'],
    body: [
      'Make one and send its code, or join with a friend’s.',
      'Crea uno y envía su código, o únete con el de un amigo.',
    ],
  },
  gone: {
    title: ['You are not in this group', 'No estás en este grupo'],
    body: ['Ask a member for a code to join it.', 'Pide un código a un miembro para unirte.'],
  },
  create: {
    title: ['New group', 'Nuevo grupo'],
    name: ['Group name', 'Nombre del grupo'],
    confirm: ['Create group', 'Crear grupo'],
  },
  join: {
    title: ['Join with a code', 'Unirse con código'],
    hint: ['Its members will see your name.', 'Sus miembros verán tu nombre.'],
    rule: ['A code has {{length}} letters and digits.', 'Un código tiene {{length}} letras y números.'],
    confirm: ['Join group', 'Unirse al grupo'],
  },
  invite: {
    title: ['Invite code', 'Código de invitación'],
    until: ['Anyone with it can join until {{time}}', 'Quien lo tenga puede unirse hasta el {{time}}'],
    expired: ['The code has expired.', 'El código venció.'],
    askOwner: [
      'The code has expired. The owner can make a new one.',
      'El código venció. Quien administra el grupo puede crear otro.',
    ],
    replace: ['New code', 'Nuevo código'],
    send: ['Invite', 'Invitar'],
    message: [
      'Join “{{name}}” in the park guide: open More, then Friends, and enter {{code}}. The code works until {{time}}',
      'Únete a «{{name}}» en la guía de parques: abre Más, luego Amigos, y escribe {{code}}. El código vale hasta el {{time}}',
    ],
  },
  share: {
    toggle: ['Sharing my location', 'Compartir mi ubicación'],
    off: ['Off', 'Desactivado'],
    until: ['Sharing until {{time}}', 'Compartiendo hasta las {{time}}'],
    length: ['How long to share', 'Cuánto tiempo compartir'],
    hours: ['{{count}} h', '{{count}} h'],
    how: [
      'Sent every minute while the app is open or recording.',
      'Se envía cada minuto con la aplicación abierta o grabando.',
    ],
    noFix: [
      'Waiting for GPS. Nothing new is sent until then.',
      'Esperando al GPS. Hasta entonces no se envía nada nuevo.',
    ],
    noSignal: [
      'Needs connection. The group sees the last position that was sent.',
      'Necesita conexión. El grupo ve la última posición enviada.',
    ],
    elsewhere: [
      'Another of your phones is sharing with this group (last sent {{ago}}) until {{time}}',
      'Otro de tus teléfonos comparte con este grupo (último envío {{ago}}) hasta las {{time}}',
    ],
    stop: ['Stop sharing', 'Dejar de compartir'],
  },
  banner: {
    sharing_one: [
      'Sharing your location until {{time}} with {{name}}',
      'Compartes tu ubicación hasta las {{time}} · {{name}}',
    ],
    sharing_other: [
      'Sharing your location until {{time}} with {{count}} groups',
      'Compartes tu ubicación hasta las {{time}} · {{count}} grupos',
    ],
    joined_one: ['{{names}} joined and can see you', '{{names}} se unió y puede verte'],
    joined_other: ['{{names}} joined and can see you', '{{names}} se unieron y pueden verte'],
    lingering: [
      'Until {{time}} your last position stays visible, unless you get signal.',
      'Hasta las {{time}} se verá tu última posición, salvo que recuperes la señal.',
    ],
  },
  map: {
    label: ['Map of the group', 'Mapa del grupo'],
    frame: ['Show everyone', 'Mostrar a todos'],
  },
  members: {
    title: ['Members · {{count}} of {{limit}}', 'Miembros · {{count}} de {{limit}}'],
    count_one: ['{{count}} member', '{{count}} miembro'],
    count_other: ['{{count}} members', '{{count}} miembros'],
    alone: [
      'Only you so far. Send the code to invite others.',
      'Por ahora solo tú. Envía el código para invitar a otros.',
    ],
    owner: ['owner', 'administra'],
    notSharing: ['Not sharing', 'No comparte'],
    point: ['Point the compass', 'Apuntar la brújula'],
    remove: ['Remove {{name}}', 'Quitar a {{name}}'],
    removeTitle: ['Remove {{name}}?', '¿Quitar a {{name}}?'],
    removeBody: [
      'They stop seeing the group at once, and the invite code changes.',
      'Dejará de ver el grupo de inmediato y el código de invitación cambiará.',
    ],
  },
  leave: {
    button: ['Leave group', 'Salir del grupo'],
    title: ['Leave “{{name}}”?', '¿Salir de «{{name}}»?'],
    body: [
      'You stop sharing with it, and need a code to come back.',
      'Dejarás de compartir con él y necesitarás un código para volver.',
    ],
    confirm: ['Leave', 'Salir'],
  },
} satisfies Strings;
