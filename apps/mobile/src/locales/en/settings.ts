export const settings = {
  settings: { records: 'Your records', recordsHint: 'Export, back up or restore' },
  appearance: {
    title: 'Appearance and language',
    theme: 'Theme',
    language: 'Language',
    themes: { automatic: 'Automatic', light: 'Light', dark: 'Dark' },
    languages: { automatic: 'Same as this phone', en: 'English', es: 'Español' },
    haptics: 'Haptics',
    hapticsHint: 'A light tap when you press a button',
  },
  about: {
    title: 'About',
    hint: 'Estimates, privacy and version',
    version: 'Version %{version}',
    estimates: {
      title: 'How estimates are worked out',
      body: 'Each hour is paid at its base rate times its multiplier, with the rates you had when you saved the day. Taxable extras are added, your taxes and dues come off, and non-taxable extras are added in full. Nothing is rounded until it is shown.',
    },
    limits: {
      title: 'Why your check can differ',
      body: 'Kilowage uses the flat percentages you enter. Payroll uses tax tables, which withhold a bigger share of a very large check, so a storm week can pay less than the estimate. This is not tax advice.',
    },
    storage: {
      title: 'What is stored',
      body: 'Your rates, days, notes, goals and pay stubs are kept on this phone and on the Kilowage server, so that a lost phone loses nothing that has synced. The server also holds your e-mail address and a scrambled form of your password. Deleting your account erases all of it from the server and from every phone that is signed in.',
    },
    privacy: {
      title: 'Who sees it',
      body: 'Nothing goes to your employer, your union or advertisers. Only you, and the people who run the server, can reach your records. The app never asks for your location, contacts or camera.',
    },
  },
};
