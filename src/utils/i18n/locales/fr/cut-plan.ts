import type { Translation } from '../../catalog';
import type { cutPlan as english } from '../en/cut-plan';

export const cutPlan: Translation<typeof english> = {
  title: 'Plan de coupe',
  plan: 'Planifier les coupes',
  replan: 'Replanifier',
  planning: 'Calcul du plan',
  finish: 'Terminer le plan',
  editRuns: 'Modifier les tronçons',
  progress: 'Coupes\u00a0: {{done}} sur {{total}}',
  total_one: '{{length}} sur {{count}}\u00a0touret',
  total_other: '{{length}} sur {{count}}\u00a0tourets',
  start: {
    title: 'Quel touret pour quel tronçon\u00a0?',
    message:
      'Listez les tronçons d’un chantier. Cabletally choisit les tourets, sans jonction et en aussi petit nombre que possible.',
    action: 'Choisir un type de câble',
  },
  noCableTypes: {
    title: 'Aucun type de câble en stock',
    message: 'Enregistrez un touret avec son type de câble, puis revenez planifier vos coupes.',
  },
  noRuns: {
    title: 'Aucun tronçon',
    message: 'Ajoutez chaque longueur nécessaire d’un seul tenant.',
  },
  request: {
    message: 'Votre plan pour {{cableType}} est encore ouvert.',
    action: 'Commencer un plan pour {{cableType}}',
  },
  stock: {
    allLocations: 'Tous les emplacements',
    reelCount_one: '{{count}} touret',
    reelCount_other: '{{count}} tourets',
    summary_one: '{{count}} touret · {{length}} utilisables',
    summary_other: '{{count}} tourets · {{length}} utilisables',
    estimates_one: '{{count}} touret estimé compte pour le bas de sa fourchette.',
    estimates_other: '{{count}} tourets estimés comptent pour le bas de leur fourchette.',
  },
  slack: {
    add: 'Ajouter du mou',
    title: 'Mou par tronçon',
    value: 'Mou\u00a0: {{slack}}',
    percent: '{{value}}\u00a0%',
    percentField: 'Pourcentage',
    lengthField: 'Longueur en plus',
    example: 'Un tronçon de {{run}} est coupé à {{cut}}',
  },
  job: {
    add: 'Ajouter un chantier',
    value: 'Chantier\u00a0: {{job}}',
    hint: 'Chaque coupe cochée désormais est enregistrée comme prélèvement pour ce chantier.',
  },
  run: {
    heading: 'Tronçons',
    total_one: '{{count}} tronçon · {{length}} à couper',
    total_other: '{{count}} tronçons · {{length}} à couper',
    defaultLabel: 'Tronçon {{number}}',
    addRuns: 'Ajouter des tronçons',
    add: 'Ajouter',
    done: 'Terminé',
    edit: 'Modifier le tronçon',
    length: 'Longueur',
    quantity: 'Quantité',
    label: 'Repère',
    added: 'Tronçon {{number}} ajouté\u00a0: {{run}}',
    doneCount_one: '{{count}} déjà coupé',
    doneCount_other: '{{count}} déjà coupés',
    doneCutsStay: 'Les coupes déjà faites gardent leur longueur.',
    notWhole: 'Saisissez un nombre entier, 1 ou plus',
    belowDone: '{{minimum}} sont déjà coupés. Saisissez {{minimum}} ou plus.',
    tooMany: 'Un plan contient {{limit}} tronçons au plus. Saisissez {{maximum}} ou moins.',
    planFull:
      'Un plan contient {{limit}} tronçons au plus. Terminez celui-ci, puis planifiez le reste.',
    deleteTitle: 'Supprimer ce tronçon\u00a0?',
    deleteMessage: '{{run}} est retiré du plan. Aucun touret ne change.',
  },
  verdict: {
    fits: 'Tous les tronçons sont placés.',
    complete: 'Tous les tronçons sont coupés.',
    unplaced_one: '{{count}} tronçon n’est pas placé.',
    unplaced_other: '{{count}} tronçons ne sont pas placés.',
    outdated:
      'Vos tourets ont changé depuis ce plan. Replanifiez\u00a0: les coupes faites sont conservées.',
  },
  sections: {
    unplaced: 'Non placés',
    reels: 'Cochez chaque coupe faite',
  },
  unplaced: {
    noStock: 'Aucun touret de ce câble n’est en stock ici.',
    tooLong: 'Plus long que chaque touret. Le plus long compte pour {{longestReel}}.',
    noRoom: 'Après les autres coupes, le plus long reste mesure {{longestRemnant}}.',
    fitsNow: 'Il y a maintenant assez de câble. Replanifiez pour le placer.',
    possible: '{{name}} n’est qu’estimé et pourrait suffire. Vérifiez sa longueur réelle.',
  },
  reel: {
    estimate: 'Estimé, donc compté au plus bas\u00a0: {{length}}',
    cuts_one: '{{count}} coupe · {{length}}',
    cuts_other: '{{count}} coupes · {{length}}',
    remnant: 'Reste {{length}}',
    estimatedRemnant: 'Reste probable\u00a0: {{length}} ou plus',
    shortfall: 'Il manque {{length}}',
  },
  changes: {
    length:
      'Sa longueur a changé. Le plan prévoyait {{expected}}, il compte maintenant pour {{usable}}.',
    moved: 'Ce touret a changé d’emplacement.',
    retyped: 'Ce touret a maintenant un autre type de câble.',
    archived: 'Ce touret a été archivé.',
    deleted: 'Ce touret a été supprimé.',
  },
  cut: {
    piece: '{{number}} sur {{total}}',
    source: '{{length}} sur {{name}}',
    blocked: 'Ne tient plus',
  },
  undo: {
    title: 'Annuler cette coupe\u00a0?',
    message: '{{length}} sont remis sur {{name}}.',
    confirm: 'Annuler la coupe',
    cancel: 'Garder la coupe',
  },
  discard: {
    action: 'Abandonner le plan',
    title: 'Abandonner ce plan\u00a0?',
    message_one:
      '{{count}} tronçon n’est pas encore coupé. Les coupes faites restent dans l’historique.',
    message_other:
      '{{count}} tronçons ne sont pas encore coupés. Les coupes faites restent dans l’historique.',
  },
};
