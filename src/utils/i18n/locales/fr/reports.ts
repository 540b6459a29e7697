import type { Translation } from '../../catalog';
import type { reports as english } from '../en/reports';

export const reports: Translation<typeof english> = {
  share: 'Partager',
  preparing: 'Création du PDF',
  failed: 'Impossible de créer le PDF, réessayez',
  page: 'Page {{page}} sur {{pageCount}}',
  total: 'Total',
  estimate: 'Estimation',
  estimateNote:
    'Une estimation est calculée à partir des mesures du touret. L’enroulement, l’écart entre les spires et les irrégularités peuvent changer la longueur réelle.',
  reelNumber: 'Touret n°',
  kinds: {
    usage: {
      title: 'Relevé de consommation',
      fileName: 'consommation',
    },
    cutList: {
      title: 'Liste de coupe',
      fileName: 'liste-de-coupe',
    },
    reel: {
      title: 'Fiche du touret',
      fileName: 'touret',
    },
    count: {
      title: 'Inventaire',
      fileName: 'inventaire',
    },
    labels: {
      title: 'Étiquettes',
      fileName: 'etiquettes',
    },
  },
  reel: {
    reportHint: 'PDF avec longueur, photo et historique',
    label: 'Étiquette',
    labelHint: 'PDF avec son numéro et un code QR',
    reference: 'Réf. {{reference}}',
    left: 'Longueur restante',
    estimateLeft: 'Longueur restante (estimation)',
    ofFull: 'sur {{length}}',
    estimatedOn: 'Dernière mesure',
    setOn: 'Longueur fixée le',
    dimensions: 'Dimensions',
    history: 'Historique',
  },
  totalsByType: 'Totaux par type de câble',
  count: {
    expected: 'Attendu',
    found: 'Trouvé',
    difference: 'Écart',
    foundReels: 'Tourets trouvés',
    missingReels: 'Tourets manquants',
  },
  job: {
    usageHint: 'PDF avec les totaux et chaque prélèvement',
    cutListHint: 'PDF avec les tronçons et ce qu’il faut commander',
    csv: 'Tableur',
    csvHint: 'CSV avec les totaux par type de câble',
    uses: 'Détail des prélèvements',
    run: 'Tronçon',
    runs: 'Tronçons',
    longest: 'Le plus long',
    missing: 'Manque',
    estimatedReel: 'Sa longueur est une estimation',
  },
};
