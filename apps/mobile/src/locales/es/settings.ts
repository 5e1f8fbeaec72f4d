import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  settings: { records: 'Tus registros', recordsHint: 'Exportar, respaldar o restaurar' },
  appearance: {
    title: 'Apariencia e idioma',
    theme: 'Tema',
    language: 'Idioma',
    themes: { automatic: 'Automático', light: 'Claro', dark: 'Oscuro' },
    languages: { automatic: 'Igual que este teléfono', en: 'English', es: 'Español' },
    haptics: 'Vibración',
    hapticsHint: 'Un toque suave al presionar un botón',
  },
  about: {
    title: 'Acerca de',
    hint: 'Estimados, privacidad y versión',
    version: 'Versión %{version}',
    estimates: {
      title: 'Cómo se calculan los estimados',
      body: 'Cada hora se paga a su tarifa base por su factor, con las tarifas que tenías al guardar el día. Se suman los extras gravables, se restan tus impuestos y cuotas, y se suman completos los extras no gravables. Nada se redondea hasta que se muestra.',
    },
    limits: {
      title: 'Por qué tu cheque puede variar',
      body: 'Kilowage usa los porcentajes fijos que indicas. La nómina usa tablas de impuestos, que retienen una parte mayor de un cheque muy grande, así que una semana de tormenta puede pagar menos que el estimado. Esto no es asesoría fiscal.',
    },
    storage: {
      title: 'Qué se guarda',
      body: 'Tus tarifas, días, notas, metas y talones se guardan en este teléfono y en el servidor de Kilowage, para que al perder el teléfono no pierdas nada ya sincronizado. El servidor también guarda tu correo y una forma ilegible de tu contraseña. Al eliminar tu cuenta se borra todo del servidor y de cada teléfono con la sesión abierta.',
    },
    privacy: {
      title: 'Quién lo ve',
      body: 'Nada se envía a tu empleador, a tu sindicato ni a anunciantes. Solo tú y quienes administran el servidor pueden acceder a tus registros. La app nunca pide tu ubicación, tus contactos ni tu cámara.',
    },
  },
};
