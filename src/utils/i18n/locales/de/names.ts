import type { Translation } from '../../catalog';
import type { names as english } from '../en/names';

export const names: Translation<typeof english> = {
  title: 'Namen',
  subtitle: 'Kabeltypen, Lagerorte und Aufträge',
  kinds: {
    cableType: 'Kabeltypen',
    location: 'Lagerorte',
    job: 'Aufträge',
  },
  listHint: 'Zum Umbenennen, Zusammenlegen oder Löschen einen Namen antippen.',
  empty: {
    cableType: 'Noch keine Kabeltypen',
    location: 'Noch keine Lagerorte',
    job: 'Noch keine Aufträge',
    message: 'Hier erscheinen die Namen, die Sie bei Trommeln und Entnahmen vergeben.',
  },
  rename: 'Umbenennen',
  required: 'Bitte einen Namen eingeben',
  hint: 'Der Name ändert sich überall, auch in früheren Buchungen. Zum Zusammenlegen geben Sie den anderen Namen ein.',
  unused: 'Dieser Name wird nirgends verwendet.',
  renamed: 'In {{name}} umbenannt',
  merge: {
    title: '{{source}} mit {{target}} zusammenlegen?',
    cableType:
      '{{target}} übernimmt {{reels}}, {{uses}} und geplante Schnitte und behält den höheren Mindestbestand.',
    location: '{{target}} übernimmt {{reels}}.',
    job: '{{target}} übernimmt {{uses}} und geplante Schnitte.',
    final: 'Das ist endgültig.',
    confirm: 'Zusammenlegen',
    done: '{{source}} mit {{target}} zusammengelegt',
  },
  jobPicker: {
    newTitle: 'Neuer Auftrag',
    title: 'Welcher Auftrag?',
    confirm: 'Fertig',
  },
};
