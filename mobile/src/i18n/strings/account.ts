import type { Strings } from '../pairs';

export const account = {
  title: ['Account', 'Cuenta'],
  why: [
    'A free account backs up your tracks, waypoints, trips and favorites, and lets you find friends. Everything else works without one.',
    'Una cuenta gratuita guarda una copia de tus recorridos, puntos, viajes y favoritos, y te permite encontrar a tus amigos. Todo lo demás funciona sin ella.',
  ],
  lapsed: [
    'Your sign-in has ended. Everything is still on this phone; sign in again to back it up.',
    'Tu sesión terminó. Todo sigue en este teléfono; vuelve a iniciar sesión para respaldarlo.',
  ],
  form: {
    returning: ['I have an account', 'Tengo cuenta'],
    new: ['I am new', 'No tengo cuenta'],
    signIn: ['Sign in', 'Iniciar sesión'],
    signUp: ['Create account', 'Crear cuenta'],
    recover: ['Set new password', 'Cambiar contraseña'],
    forgot: ['Forgot your password?', '¿Olvidaste tu contraseña?'],
    recoverHow: [
      'Enter the recovery code that you saved when you made the account. Your other phones will be signed out.',
      'Escribe el código de recuperación que guardaste al crear la cuenta. Se cerrará la sesión en tus otros teléfonos.',
    ],
    name: ['Your name', 'Tu nombre'],
    nameHint: ['Only the members of your groups see it.', 'Solo lo ven los miembros de tus grupos.'],
    email: ['Email', 'Correo electrónico'],
    emailRule: ['Enter an address such as ana@example.org.', 'Escribe una dirección como ana@example.org.'],
    password: ['Password', 'Contraseña'],
    newPassword: ['New password', 'Contraseña nueva'],
    passwordRule: ['Use at least {{least}} characters.', 'Usa al menos {{least}} caracteres.'],
    showPassword: ['Show what I type', 'Mostrar lo que escribo'],
  },
  code: {
    title: ['Recovery code', 'Código de recuperación'],
    why: [
      'Keep this somewhere safe. It is the only way back in if you forget your password, and it will not be shown again.',
      'Guárdalo en un lugar seguro. Es la única forma de entrar si olvidas tu contraseña, y no se volverá a mostrar.',
    ],
    copy: ['Copy', 'Copiar'],
    saved: ['I have saved it', 'Ya lo guardé'],
  },
  adopt: {
    title_one: ['Add {{count}} item to your account?', '¿Añadir {{count}} elemento a tu cuenta?'],
    title_other: ['Add {{count}} items to your account?', '¿Añadir {{count}} elementos a tu cuenta?'],
    body: [
      'This phone has tracks, waypoints, trips or favorites from before you signed in. If they are yours, they can be backed up to {{email}}.',
      'Este teléfono tiene recorridos, puntos, viajes o favoritos de antes de iniciar sesión. Si son tuyos, se pueden respaldar en {{email}}.',
    ],
    yes: ['Add to my account', 'Añadir a mi cuenta'],
    no: ['Leave on this phone', 'Dejar en este teléfono'],
    left_one: [
      '{{count}} item on this phone is not in your account.',
      '{{count}} elemento de este teléfono no está en tu cuenta.',
    ],
    left_other: [
      '{{count}} items on this phone are not in your account.',
      '{{count}} elementos de este teléfono no están en tu cuenta.',
    ],
    review: ['Add…', 'Añadir…'],
  },
  backup: {
    title: ['Backup', 'Copia de seguridad'],
    none: ['Nothing to back up yet', 'Aún no hay nada que respaldar'],
    tally_one: ['{{done}} of {{count}} item backed up', '{{done}} de {{count}} elemento respaldado'],
    tally_other: ['{{done}} of {{count}} items backed up', '{{done}} de {{count}} elementos respaldados'],
    running: ['Backing up…', 'Respaldando…'],
    last: ['Checked {{ago}}', 'Comprobado {{ago}}'],
    what: [
      'Tracks, waypoints with their photos, trips, recaps and favorites go up by themselves. Sign in on another phone to get them there.',
      'Los recorridos, los puntos con sus fotos, los viajes, los resúmenes y los favoritos se suben solos. Inicia sesión en otro teléfono para tenerlos allí.',
    ],
    later: ['{{cause}}. The backup will carry on by itself.', '{{cause}}. La copia continuará sola.'],
    now: ['Back up now', 'Respaldar ahora'],
  },
  mark: {
    not: ['Not backed up', 'Sin respaldo'],
    safe: ['Backed up', 'Respaldado'],
    waiting: ['Waiting to back up', 'Pendiente de respaldo'],
    refused: ['Not backed up. {{cause}}', 'Sin respaldo. {{cause}}'],
    phoneOnly: ['Only on this phone', 'Solo en este teléfono'],
    signedOut: ['Not backed up until its owner signs in', 'Sin respaldo hasta que su dueño inicie sesión'],
  },
  out: {
    button: ['Sign out', 'Cerrar sesión'],
    title: ['Sign out?', '¿Cerrar sesión?'],
    body: [
      'Location sharing stops. Anyone who uses this phone can see and delete what you keep on it; what you remove comes back when you sign in.',
      'Dejarás de compartir tu ubicación. Quien use este teléfono podrá ver y eliminar lo que dejes en él; lo que quites volverá al iniciar sesión.',
    ],
    waiting_one: [
      '{{count}} item is not backed up yet, so it stays here either way.',
      '{{count}} elemento aún no está respaldado, así que se queda aquí de todos modos.',
    ],
    waiting_other: [
      '{{count}} items are not backed up yet, so they stay here either way.',
      '{{count}} elementos aún no están respaldados, así que se quedan aquí de todos modos.',
    ],
    keep: ['Sign out and keep my items here', 'Salir y dejar aquí mis elementos'],
    remove: ['Sign out and remove backed-up items', 'Salir y quitar lo respaldado'],
  },
  remove: {
    button: ['Delete account', 'Eliminar cuenta'],
    title: ['Delete your account?', '¿Eliminar tu cuenta?'],
    body: [
      'This erases {{email}} with its tracks, waypoints, photos, trips and favorites, and takes you out of your groups. It cannot be undone.',
      'Se borrará {{email}} con sus recorridos, puntos, fotos, viajes y favoritos, y saldrás de tus grupos. No se puede deshacer.',
    ],
    keep: ['Keep a copy on this phone', 'Conservar una copia en este teléfono'],
    confirm: ['Delete for good', 'Eliminar para siempre'],
    done: ['Your account has been deleted.', 'Tu cuenta se eliminó.'],
  },
  errors: { signedOut: ['Sign in first.', 'Primero inicia sesión.'] },
  /** By the server's error code. */
  refusals: {
    email_taken: [
      'This email already has an account. Sign in instead.',
      'Este correo ya tiene una cuenta. Inicia sesión.',
    ],
    wrong_credentials: [
      'Those details do not match an account. Check them and try again.',
      'Esos datos no coinciden con ninguna cuenta. Revísalos e inténtalo de nuevo.',
    ],
    wrong_password: ['That is not your password.', 'Esa no es tu contraseña.'],
    throttled: ['Too many tries. Wait a few minutes.', 'Demasiados intentos. Espera unos minutos.'],
    quota_exceeded: [
      'Your backup is full. Delete something to make room.',
      'Tu copia está llena. Elimina algo para hacer espacio.',
    ],
    payload_too_large: ['It is larger than the server takes.', 'Es más grande de lo que admite el servidor.'],
    bad_picture: ['The server cannot read one of its photos.', 'El servidor no puede leer una de sus fotos.'],
    unknown_code: [
      'No group has this code. It may have expired or been replaced.',
      'Ningún grupo tiene este código. Puede que haya vencido o lo hayan cambiado.',
    ],
    group_full: ['This group is full, with {{limit}} members.', 'Este grupo está lleno, con {{limit}} miembros.'],
    too_many_groups: [
      'You are in too many groups. Leave one first.',
      'Estás en demasiados grupos. Sal de alguno primero.',
    ],
    not_owner: ['Only the group’s owner can do that.', 'Solo quien administra el grupo puede hacerlo.'],
    not_found: ['That is not there any more.', 'Eso ya no existe.'],
  },
} satisfies Strings;
