import type { Translation } from '../../catalog';
import type { names as english } from '../en/names';

export const names: Translation<typeof english> = {
  title: 'Noms',
  subtitle: 'Types de câble, emplacements et chantiers',
  kinds: {
    cableType: 'Câbles',
    location: 'Emplacements',
    job: 'Chantiers',
  },
  listHint: 'Touchez un nom pour le changer, le fusionner ou le supprimer.',
  empty: {
    cableType: 'Aucun type de câble',
    location: 'Aucun emplacement',
    job: 'Aucun chantier',
    message: 'Les noms donnés aux tourets et aux prélèvements apparaissent ici.',
  },
  rename: 'Renommer',
  required: 'Saisissez un nom',
  hint: 'Le nom change partout, y compris dans l’historique. Pour en fusionner deux, saisissez le nom de l’autre.',
  unused: 'Rien n’utilise ce nom.',
  renamed: 'Renommé en {{name}}',
  merge: {
    title: 'Fusionner {{source}} avec {{target}} ?',
    cableType:
      '{{target}} reprend {{reels}}, {{uses}} et les coupes prévues, et garde le minimum le plus élevé.',
    location: '{{target}} reprend {{reels}}.',
    job: '{{target}} reprend {{uses}} et les coupes prévues.',
    final: 'C’est définitif.',
    confirm: 'Fusionner',
    done: '{{source}} fusionné avec {{target}}',
  },
  jobPicker: {
    newTitle: 'Nouveau chantier',
    title: 'Quel chantier ?',
    confirm: 'Terminé',
  },
};
