import type { Translation } from '../../catalog';
import type { count as english } from '../en/count';

export const count: Translation<typeof english> = {
  action: 'Inventaire',
  title: 'Inventaire',
  titleAt: 'Inventaire {{location}}',
  pickLocation: 'Quel emplacement ?',
  progress: 'sur {{total}} comptés',
  hint: 'Différent ou absent ? Touchez le touret.',
  last: 'Dernier inventaire',
  captions: {
    same: 'Idem',
    changed: 'Autre',
    missing: 'Absent',
  },
  choices: {
    counted: 'Même longueur',
    correct: 'Nouvelle longueur',
    remeasure: 'Remesurer',
    missing: 'Pas ici',
    clear: 'Effacer la réponse',
  },
  changeAnswer: '{{answer}}. Modifier la réponse',
  less: '−{{length}}',
  more: '+{{length}}',
  add: {
    action: 'Ajouter',
    title: 'Quel touret avez-vous trouvé ici ?',
    done: '{{name}} déplacé ici, en fin de liste',
    none: 'Tous vos tourets sont déjà ici',
  },
  finish: 'Terminer l’inventaire',
  unanswered: {
    title_one: '{{count}} touret non compté',
    title_other: '{{count}} tourets non comptés',
    missing: 'Marquer « pas ici »',
    omitted: 'Exclure de cet inventaire',
  },
  result: {
    found: 'sur {{total}} trouvés',
    lengths: 'Attendu {{expected}}, trouvé {{found}}',
    noDifferences: 'Aucun écart',
    differencesHeading: 'Écarts',
    missingHeading: 'Absents',
    archived: 'Archivé',
    moved: 'Désormais : {{location}}',
    done: 'Terminé',
  },
  notFound: 'Cet inventaire n’existe plus',
};
