import type { Strings } from '../pairs';

export const safety = {
  sos: {
    title: ['SOS', 'SOS'],
    callShort: ['Call {{number}}', 'Llamar al {{number}}'],
    call: ['Call emergency services ({{number}})', 'Llamar a emergencias ({{number}})'],
    yourLocation: ['Your location', 'Tu ubicación'],
    unknown: ['Location unknown', 'Ubicación desconocida'],
    searching: [
      'Still looking for GPS. You can send the message without it.',
      'Aún se busca el GPS. Puedes enviar el mensaje sin él.',
    ],
    lastKnown: ['Last known, {{ago}}', 'Última conocida, {{ago}}'],
    needsLocation: [
      'Allow location so that the message can say where you are.',
      'Permite la ubicación para que el mensaje diga dónde estás.',
    ],
    copy: ['Copy coordinates', 'Copiar coordenadas'],
    to: ['Send to', 'Enviar a'],
    message: ['Message', 'Mensaje'],
    addFirst: ['Add an emergency contact first', 'Primero añade un contacto de emergencia'],
    addFirstBody: [
      'The alert is a text message to people whom you choose.',
      'La alerta es un mensaje de texto a las personas que elijas.',
    ],
    sms: ['Open text message', 'Abrir mensaje de texto'],
    email: ['Use email instead', 'Usar el correo electrónico'],
    smsHint: [
      'A text needs a little cell signal, but no data.',
      'Un mensaje de texto necesita algo de señal, pero no datos.',
    ],
    handedOver: [
      'Press Send in your messaging app. This app cannot tell whether the message went.',
      'Pulsa Enviar en tu aplicación de mensajes. Esta aplicación no puede saber si el mensaje salió.',
    ],
    noComposer: [
      'This phone cannot open a message. Read out or copy your coordinates.',
      'Este teléfono no puede abrir un mensaje. Lee o copia tus coordenadas.',
    ],
    noDialler: [
      'This device cannot make calls. Dial {{number}} from a phone.',
      'Este dispositivo no puede llamar. Marca el {{number}} desde un teléfono.',
    ],
    subject: ['I need help', 'Necesito ayuda'],
    text: {
      fresh: [
        'I need help. My location: {{place}} ({{accuracy}}) at {{time}} {{link}}',
        'Necesito ayuda. Mi ubicación: {{place}} ({{accuracy}}) a las {{time}} {{link}}',
      ],
      old: [
        'I need help. My location: {{place}} ({{accuracy}}) at {{time}} (last known, {{ago}}) {{link}}',
        'Necesito ayuda. Mi ubicación: {{place}} ({{accuracy}}) a las {{time}} (última conocida, {{ago}}) {{link}}',
      ],
      unknown: [
        'I need help. My location: location unknown at {{time}}',
        'Necesito ayuda. Mi ubicación: desconocida a las {{time}}',
      ],
    },
  },
  contacts: {
    title: ['Emergency contacts', 'Contactos de emergencia'],
    manage: ['Edit contacts', 'Editar contactos'],
    add: ['Add a contact', 'Añadir un contacto'],
    byHand: ['Enter by hand', 'Escribir a mano'],
    fromPhone: ['From my contacts', 'De mis contactos'],
    edit: ['Edit contact', 'Editar contacto'],
    deleteNamed: ['Delete {{name}}', 'Eliminar a {{name}}'],
    phone: ['Phone number', 'Número de teléfono'],
    email: ['Email (optional)', 'Correo electrónico (opcional)'],
    badPhone: ['Enter the whole number, with its area code.', 'Escribe el número completo, con su código de área.'],
    badEmail: ['This is not an email address.', 'Esta no es una dirección de correo.'],
    emptyTitle: ['No emergency contacts', 'No hay contactos de emergencia'],
    about: [
      'Up to {{limit}} people to text in an emergency. They stay on this phone.',
      'Hasta {{limit}} personas a quienes escribir en una emergencia. Se quedan en este teléfono.',
    ],
    full: [
      'You can keep {{limit}} contacts. Delete one to add another.',
      'Puedes guardar {{limit}} contactos. Elimina uno para añadir otro.',
    ],
    duplicate: ['{{name}} already has this number.', '{{name}} ya tiene este número.'],
    find: ['Find a contact', 'Buscar un contacto'],
    noneFound: ['No contact with a phone number matches.', 'Ningún contacto con teléfono coincide.'],
    denied: [
      'Contacts are not allowed. Allow them in Settings, or enter one by hand.',
      'Los contactos no están permitidos. Permítelos en Ajustes o escribe uno a mano.',
    ],
    unavailable: [
      'This device has no address book. Enter the contact by hand.',
      'Este dispositivo no tiene agenda. Escribe el contacto a mano.',
    ],
  },
} satisfies Strings;
