import type { Translation } from '../../catalog';
import type { schedule as english } from '../en/schedule';

export const schedule: Translation<typeof english> = {
  title: 'Importer une liste',
  prompt:
    'Choisissez le carnet de câbles au format CSV ou Excel (.xlsx), ou copiez ses lignes et collez-les.',
  paste: 'Coller des lignes',
  pastedRows: 'Lignes collées',
  emptyClipboard: 'Copiez d’abord les lignes',
  guide: {
    columns: {
      title: 'Votre propre présentation',
      text: 'Une ligne doit avoir une longueur. Le repère, le départ et l’arrivée, le type, la section, l’unité et la quantité sont lus aussi, dans n’importe quel ordre.',
    },
    revisions: {
      title: 'Une liste révisée',
      text: 'Importez-la de la même façon. Les tronçons sont mis à jour par leur repère, et les coupes faites restent.',
    },
  },
  fields: {
    label: 'Repère',
    origin: 'Départ',
    destination: 'Arrivée',
    cableType: 'Type de câble',
    cores: 'Conducteurs',
    size: 'Section',
    color: 'Couleur',
    length: 'Longueur',
    unit: 'Unité',
    quantity: 'Quantité',
  },
  lengthQuestion: 'Quelle est la longueur à couper ?',
  missingLengthColumn: 'Choisissez la colonne des longueurs.',
  upToDate: 'Le chantier correspond déjà à cette liste.',
  sections: {
    unknownType: 'Types absents du stock',
    skippedRow: 'Lignes qui seront ignorées',
    update: 'Tronçons modifiés',
    missingRun: 'Absents de cette liste',
    addition: 'Nouveaux tronçons',
  },
  types: {
    keepNew: 'Garder comme nouveau type',
    keepBlank: 'Laisser vide',
    matched: 'Identique à {{stockType}}',
  },
  missing: {
    question_one: '{{count}} tronçon du chantier est absent de cette liste',
    question_other: '{{count}} tronçons du chantier sont absents de cette liste',
    keep: 'Garder',
    remove: 'Retirer',
  },
  was: 'avant : {{values}}',
  cutsStay_one: 'La coupe déjà faite reste',
  cutsStay_other: 'Les {{count}} coupes déjà faites restent',
  flaws: {
    tooShort: 'Déjà coupé, et désormais trop court',
    otherType: 'Déjà coupé dans un autre type de câble',
  },
  rowProblems: {
    missingLength: 'Un tronçon doit avoir une longueur supérieure à 0.',
    twoNumbers: '{{field}} : « {{text}} » n’est pas une seule longueur.',
    invalidQuantity: '{{field}} : « {{text}} » doit être un nombre entier, 1 ou plus.',
    total:
      'Cela ressemble à un total. Si c’est un tronçon, indiquez son repère et son type de câble.',
  },
  done: 'Liste importée',
  doneWithSkips_one: 'Liste importée, {{count}} ligne ignorée',
  doneWithSkips_other: 'Liste importée, {{count}} lignes ignorées',
};
