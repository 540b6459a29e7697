import type { Translation } from '../../catalog';
import type { spreadsheets as english } from '../en/spreadsheets';

export const spreadsheets: Translation<typeof english> = {
  title: 'Tableurs',
  yes: 'Oui',
  no: 'Non',
  fields: {
    name: 'Nom',
    reference: 'Référence',
    cableType: 'Type de câble',
    location: 'Emplacement',
    length: 'Longueur',
    totalLength: 'Longueur de tous les tourets',
    used: 'Consommation',
    count: 'Nombre de tourets',
    innerMark: 'Marquage intérieur',
    outerMark: 'Marquage extérieur',
    unit: 'Unité',
    cores: 'Conducteurs',
    size: 'Section',
    color: 'Couleur',
    note: 'Note',
    date: 'Date de la ligne',
    marginBelow: 'Marge inférieure',
    marginAbove: 'Marge supérieure',
    marginBasis: 'Marges valables pour',
    archived: 'Archivé',
    id: 'Identifiant Cabletally',
  },
  headers: {
    updatedAt: 'Dernière modification',
    number: 'Numéro',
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
    movedFrom: 'Déplacé de',
    movedTo: 'Déplacé vers',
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
    pastUses_one:
      'Ce fichier change le type de câble d’un touret qui a {{count}} prélèvement. Doit-il compter dans le nouveau type\u00a0?',
    pastUses_other:
      '{{count}} prélèvements viennent de tourets dont ce fichier change le type de câble. Doivent-ils compter dans le nouveau type\u00a0?',
    saving: 'Enregistrement des tourets',
    done: 'Import terminé',
    showReels: 'Voir les tourets',
    undo: 'Annuler cet import',
    undoEarlier: 'Annuler un import',
    reelCount_one: '{{count}} touret',
    reelCount_other: '{{count}} tourets',
    guide: {
      columns: {
        title: 'Votre propre présentation',
        text: 'Une ligne doit avoir une longueur ou deux marquages métriques, et un nom, un type de câble ou une référence. L’ordre des colonnes est libre.',
      },
      savedReels: {
        title: 'Vos longueurs sont protégées',
        text: 'Un touret existant ne change que là où c’est coché, et vous pouvez annuler tout l’import.',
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
    summary: 'Longueur : {{source}}',
    worksheetName: 'Nom de la feuille',
    showAll: 'Autres champs',
    missing: {
      name: 'Pour ajouter des tourets, choisissez la colonne des noms.',
      length: 'Pour ajouter des tourets, choisissez la colonne des longueurs.',
    },
  },
  lengthQuestion: 'Quelle est la longueur restante de chaque touret ?',
  nameMatches: {
    question: 'Les mêmes tourets, ou une nouvelle livraison ?',
    hint_one: '{{count}} touret du fichier porte le nom d’un des vôtres : {{names}}',
    hint_other: '{{count}} tourets du fichier portent le nom de certains des vôtres : {{names}}',
    sameReels: 'Les mêmes tourets',
    newDelivery: 'Une nouvelle livraison',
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
  omissions: {
    worksheets: 'Feuilles ignorées : {{names}}',
    columns: 'Colonnes ignorées : {{names}}',
    colors: 'Couleurs inconnues ignorées : {{names}}',
    totalRows_one: '{{count}} ligne de total ignorée',
    totalRows_other: '{{count}} lignes de total ignorées',
    zeroCountRows_one: '{{count}} ligne à 0 touret ignorée',
    zeroCountRows_other: '{{count}} lignes à 0 touret ignorées',
    longNotes_one: '{{count}} note raccourcie à {{limit}} caractères',
    longNotes_other: '{{count}} notes raccourcies à {{limit}} caractères',
    changes_one: '{{count}} modification non cochée ignorée',
    changes_other: '{{count}} modifications non cochées ignorées',
  },
  preview: {
    title: 'Aperçu',
    worksheets: 'Feuilles',
    tableFromLine: '{{name}}, dès la ligne {{line}}',
    upToDate: 'Vos tourets correspondent déjà à ce fichier.',
    noChanges: 'Rien à modifier',
    awaitingAnswer: 'Répondez à la question pour voir les lignes',
    sections: {
      problems: 'Lignes qui seront ignorées',
      lengthChanges: 'Longueurs différentes',
      detailChanges: 'Informations modifiées',
      outdatedChanges: 'Peut-être périmé',
      additions: 'Nouveaux tourets',
    },
    line: 'Ligne {{line}}',
    worksheetLine: 'Ligne {{line}} ({{worksheet}})',
    reelNumber: 'N° {{number}}',
    estimate: 'Estimation',
    valueSet: '{{field}} : {{imported}}',
    valueChanged: '{{field}} : {{imported}} (avant : {{saved}})',
    lengthDifference: 'Actuellement {{saved}}, dans le fichier {{imported}}',
    lengthHint:
      'Cochez un touret pour lui donner la longueur du fichier. Un ancien fichier peut compter du câble prélevé depuis.',
    outdatedHint:
      'Ces tourets ont peut-être changé dans l’application depuis la création du fichier. Ne cochez que ce que vous voulez en reprendre.',
    selectAll: 'Tout cocher',
    deselectAll: 'Tout décocher',
  },
  rowProblems: {
    notNumber: '{{field}} : « {{text}} » n’est pas une longueur. Écrivez-la en chiffres simples.',
    twoNumbers:
      '{{field}} : « {{text}} » n’est pas une longueur unique. N’écrivez que ce qui reste.',
    unknownUnit: '{{field}} : « {{text}} » n’est pas une unité de longueur.',
    invalidCount: '{{field}} : « {{text}} » doit être un nombre entier, {{limit}} au plus.',
    tooManyReels:
      'Le fichier compte plus de {{limit}} tourets. Importez cette ligne depuis un autre fichier.',
    mergedLength:
      'La longueur est fusionnée avec la ligne du dessus. Si c’est un autre touret, donnez-lui sa propre longueur.',
    usedTooLong: 'La consommation dépasse la longueur du touret. Vérifiez les deux valeurs.',
    markRollover:
      'Le marquage a pu repartir de 0 sur ce câble. Ajoutez la longueur dans sa propre colonne.',
    date: '{{field}} : « {{text}} » ressemble à une date. Changez le format de la cellule et ressaisissez-la.',
    outOfRange: '{{field}} : « {{text}} » doit être compris entre 0 et {{maxLength}} {{unit}}.',
    ambiguous: '{{field}} : « {{text}} » peut avoir un séparateur décimal ou de milliers.',
    tooLong: '{{field}} : plus de {{limit}} caractères.',
    missingValue: '{{field}} : valeur manquante, obligatoire pour un nouveau touret.',
    extraCells:
      'Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets toute valeur contenant une virgule ou un point-virgule.',
    possibleTotal:
      'Cette ligne ressemble à un total. Si c’est un touret, ajoutez sa référence et son type de câble.',
    sameReel: 'Une autre ligne a le même identifiant : {{otherRow}}.',
    deletedReel:
      'Ce touret a été supprimé dans l’application. Effacez son identifiant pour l’ajouter de nouveau.',
    referenceConflict:
      'Cet identifiant est celui du touret de référence {{savedReference}}. Effacez-le pour ajouter un touret, ou modifiez la référence dans l’application.',
  },
  fileErrors: {
    title: 'Ce fichier ne peut pas être importé',
    tooLarge:
      'Il est trop volumineux. Enregistrez la seule liste dans un fichier de {{megabytes}} Mo au plus.',
    tooManyRows: 'Il compte plus de {{rowCount}} lignes. Divisez-le en plusieurs fichiers.',
    tooManyColumns:
      'La ligne {{line}} a une valeur après la colonne ZZ. Enregistrez la seule liste dans un nouveau fichier.',
    lineTooLong:
      'La ligne {{line}} est trop longue ou contient un guillemet jamais refermé. Corrigez-la et réessayez.',
    unsupportedFormat:
      'Ce n’est pas un fichier CSV ou .xlsx, ou il a un mot de passe. Dans votre tableur, enregistrez-le en « Classeur Excel (.xlsx) » ou en CSV.',
    invalidQuotes:
      'Un guillemet est mal placé à la ligne {{line}}. Corrigez cette ligne et réessayez.',
    invalidWorkbook:
      'Il est endommagé ou n’est pas un classeur Excel. Réenregistrez-le en .xlsx ou en CSV.',
    empty:
      'Il ne contient ni touret ni tronçon. Il faut une ligne d’en-tête, puis une ligne pour chacun.',
    readFailed: 'Impossible de l’ouvrir. Enregistrez une copie sur cet appareil et réessayez.',
  },
};
