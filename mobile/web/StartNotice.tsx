// Says why the app cannot start in this tab. It shows before the visitor's own language setting can be read.
import { locale } from '../src/device/locale';

const NOTICES = {
  otherTab: {
    en: ['The guide is open in another tab', 'Close that tab and the guide will open here.'],
    es: ['La guía está abierta en otra pestaña', 'Cierra esa pestaña y la guía se abrirá aquí.'],
  },
  noStorage: {
    en: [
      'The guide cannot keep its data here',
      'Open it at an https address, in an up-to-date browser, outside private browsing.',
    ],
    es: [
      'La guía no puede guardar sus datos aquí',
      'Ábrela en una dirección https, con un navegador actualizado y fuera del modo privado.',
    ],
  },
};

export function StartNotice({ reason }: { reason: keyof typeof NOTICES }) {
  const { language } = locale.current();
  const [title, advice] = NOTICES[reason][language];
  return (
    <main className="notice" lang={language}>
      <img src="/icon.svg" alt="" />
      <h1>{title}</h1>
      <p>{advice}</p>
    </main>
  );
}
