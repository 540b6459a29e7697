import type { Translation } from '../../catalog';
import type { spreadsheets as english } from '../en/spreadsheets';

export const spreadsheets: Translation<typeof english> = {
  title: 'Tableurs',
  yes: 'Oui',
  fields: {
    name: 'Nom',
    reference: 'Référence',
    cableType: 'Type de câble',
    location: 'Emplacement',
    length: 'Longueur',
    marginBelow: 'Marge inférieure',
    marginAbove: 'Marge supérieure',
    archived: 'Archivé',
    id: 'Identifiant Cabletally',
  },
  headers: {
    updatedAt: 'Dernière modification',
    date: 'Date',
    reel: 'Touret',
    movement: 'Mouvement',
    change: 'Variation',
    lengthAfter: 'Longueur après',
    used: 'Consommation',
    method: 'Méthode',
    undone: 'Annulé',
    useCount: 'Prélèvements',
    from: 'Du',
    to: 'Au',
  },
  exports: {
    section: 'Exporter',
    hint: 'Les exports sont des fichiers CSV pour Excel, Numbers ou Google Sheets. Pour garder aussi les photos et les réglages, faites une sauvegarde.',
    progress: 'Écriture du fichier',
    failed: 'Export impossible, réessayez',
    reels: {
      title: 'Tourets',
      description: 'Chaque touret et sa longueur restante',
      action: 'Exporter les tourets',
      empty: 'Aucun touret à exporter pour l’instant',
      fileName: 'tourets',
    },
    movements: {
      title: 'Mouvements',
      description: 'Tout l’historique, du plus ancien au plus récent',
      action: 'Exporter les mouvements',
      empty: 'Aucun mouvement à exporter pour l’instant',
      fileName: 'mouvements',
    },
    usage: {
      title: 'Consommation par chantier',
      description: 'Le câble utilisé par chantier, pour facturer',
      action: 'Exporter la consommation',
      empty: 'Aucun câble n’a été prélevé à ces dates',
      fileName: 'consommation',
    },
  },
  import: {
    section: 'Importer',
    title: 'Importer des tourets',
    cardTitle: 'Votre feuille de stock',
    description: 'Ajoutez ou mettez à jour des tourets depuis un fichier CSV ou Excel',
    prompt:
      'Choisissez un fichier CSV ou Excel (.xlsx). Vous verrez chaque modification avant de l’enregistrer.',
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    reading: 'Lecture du fichier',
    saving: 'Enregistrement des tourets',
    done: 'Import terminé',
    showReels: 'Voir les tourets',
    guide: {
      columns: {
        title: 'Un touret par ligne',
        text: 'Un nouveau touret doit avoir un nom et une longueur. La référence, le type de câble et l’emplacement sont facultatifs, et l’ordre des colonnes est libre.',
      },
      savedReels: {
        title: 'Vos longueurs sont protégées',
        text: 'Vos tourets existants sont reconnus par leur référence ou leur nom. Leur longueur ne change que si vous la cochez.',
      },
    },
  },
  counts: {
    planned: {
      added: 'À ajouter',
      updated: 'À modifier',
      unchanged: 'Inchangés',
      skipped: 'À ignorer',
    },
    done: {
      added: 'Ajoutés',
      updated: 'Modifiés',
      unchanged: 'Inchangés',
      skipped: 'Ignorés',
    },
  },
  columns: {
    title: 'Colonnes',
    none: 'Aucune colonne',
    unnamed: 'Colonne {{number}}',
    missing: {
      name: 'Pour ajouter des tourets, choisissez la colonne des noms.',
      length: 'Pour ajouter des tourets, choisissez la colonne des longueurs.',
    },
  },
  decimalMark: {
    question: 'Que signifie « {{text}} » dans ce fichier ?',
    hint: 'Votre réponse vaut pour toute la colonne.',
  },
  unit: {
    label: 'Les longueurs sans unité sont en',
    m: 'Mètres',
    ft: 'Pieds',
  },
  preview: {
    title: 'Aperçu',
    notSaved: 'Rien n’est enregistré avant de valider',
    worksheet: 'Feuille',
    upToDate: 'Vos tourets correspondent déjà à ce fichier.',
    noChanges: 'Rien à modifier',
    awaitingAnswer: 'Répondez à la question pour voir les lignes',
    differences_one:
      '{{count}} touret a ici une autre longueur. Cochez-le dans la liste pour le corriger.',
    differences_other:
      '{{count}} tourets ont ici une autre longueur. Cochez-les dans la liste pour les corriger.',
    totals_one: '{{count}} ligne de total est ignorée.',
    totals_other: '{{count}} lignes de total sont ignorées.',
    sections: {
      problems: 'Lignes qui seront ignorées',
      lengthDifferences: 'Longueurs différentes',
      detailUpdates: 'Informations modifiées',
      additions: 'Nouveaux tourets',
    },
    line: 'Ligne {{line}}',
    estimate: 'Estimation',
    valueSet: '{{field}} : {{imported}}',
    valueChanged: '{{field}} : {{imported}} (avant : {{saved}})',
    lengthDifference: 'Actuellement {{saved}}, dans le fichier {{imported}}',
    lengthHint:
      'Cochez un touret pour lui donner la longueur du fichier. Un ancien fichier peut compter du câble prélevé depuis.',
    selectAll: 'Tout cocher',
    deselectAll: 'Tout décocher',
  },
  rowProblems: {
    notNumber: '{{field}} : « {{text}} » n’est pas une longueur. Écrivez-la en chiffres simples.',
    date: '{{field}} : « {{text}} » ressemble à une date. Changez le format de la cellule et ressaisissez-la.',
    outOfRange: '{{field}} : « {{text}} » doit être compris entre 0 et {{maxLength}} {{unit}}.',
    ambiguous: '{{field}} : « {{text}} » peut avoir un séparateur décimal ou de milliers.',
    tooLong: '{{field}} : plus de {{limit}} caractères.',
    missingValue: '{{field}} : valeur manquante, obligatoire pour un nouveau touret.',
    extraCells:
      'Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets toute valeur contenant une virgule ou un point-virgule.',
    possibleTotal:
      'Cette ligne ressemble à un total. Si c’est un touret, ajoutez sa référence et son type de câble.',
    severalReels:
      'Cette ligne peut désigner {{reelCount}} tourets enregistrés. Donnez à chacun sa propre référence.',
    sameReel: 'La ligne {{otherLine}} concerne le même touret.',
    deletedReel:
      'Ce touret a été supprimé dans l’application. Effacez son identifiant pour l’ajouter de nouveau.',
    referenceConflict:
      'Cet identifiant est celui du touret de référence {{savedReference}}. Effacez-le pour ajouter un touret, ou modifiez la référence dans l’application.',
  },
  fileErrors: {
    title: 'Ce fichier ne peut pas être importé',
    tooLarge:
      'Il est trop volumineux. Enregistrez la seule liste de stock dans un fichier de {{megabytes}} Mo au plus.',
    tooManyRows: 'Il compte plus de {{rowCount}} lignes. Divisez-le en plusieurs fichiers.',
    notUtf8:
      'Ce n’est pas du texte UTF-8. Dans Excel, choisissez Enregistrer sous, puis « CSV UTF-8 » ou « Classeur Excel (.xlsx) ».',
    invalidQuotes:
      'Un guillemet est mal placé à la ligne {{line}}. Corrigez cette ligne et réessayez.',
    invalidWorkbook:
      'Il est endommagé ou n’est pas un classeur Excel. Réenregistrez-le en .xlsx ou en « CSV UTF-8 ».',
    empty: 'Il ne contient aucun touret. Il faut une ligne d’en-tête, puis une ligne par touret.',
    readFailed: 'Impossible de l’ouvrir. Enregistrez une copie sur cet appareil et réessayez.',
  },
};
