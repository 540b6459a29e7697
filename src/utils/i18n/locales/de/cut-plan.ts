import type { Translation } from '../../catalog';
import type { cutPlan as english } from '../en/cut-plan';

export const cutPlan: Translation<typeof english> = {
  title: 'Schnittplan',
  plan: 'Schnitte planen',
  replan: 'Neu planen',
  planning: 'Wird geplant',
  finish: 'Plan abschließen',
  editRuns: 'Strecken ändern',
  progress: '{{done}} von {{total}} geschnitten',
  total_one: '{{length}} von {{count}}\u00a0Trommel',
  total_other: '{{length}} von {{count}}\u00a0Trommeln',
  start: {
    title: 'Welche Trommel für welche Strecke?',
    message:
      'Tragen Sie die Strecken eines Auftrags ein. Cabletally wählt möglichst wenige Trommeln, ohne Muffen.',
    action: 'Kabeltyp wählen',
  },
  noCableTypes: {
    title: 'Keine Kabeltypen im Bestand',
    message: 'Speichern Sie eine Trommel mit Kabeltyp und planen Sie dann hier Ihre Schnitte.',
  },
  noRuns: {
    title: 'Noch keine Strecken',
    message: 'Tragen Sie jede Länge ein, die Sie am Stück brauchen.',
  },
  request: {
    message: 'Ihr Plan für {{cableType}} ist noch offen.',
    action: 'Plan für {{cableType}} beginnen',
  },
  stock: {
    allLocations: 'Alle Lagerorte',
    reelCount_one: '{{count}} Trommel',
    reelCount_other: '{{count}} Trommeln',
    summary_one: '{{count}} Trommel · {{length}} planbar',
    summary_other: '{{count}} Trommeln · {{length}} planbar',
    estimates_one: '{{count}} geschätzte Trommel zählt mit ihrer Untergrenze.',
    estimates_other: '{{count}} geschätzte Trommeln zählen mit ihrer Untergrenze.',
  },
  slack: {
    add: 'Zugabe festlegen',
    title: 'Zugabe je Strecke',
    value: 'Zugabe: {{slack}}',
    percent: '{{value}}\u00a0%',
    percentField: 'Prozentsatz',
    lengthField: 'Zusatzlänge',
    example: 'Für {{run}} Strecke werden {{cut}} geschnitten',
  },
  job: {
    add: 'Auftrag angeben',
    value: 'Auftrag: {{job}}',
    hint: 'Jeder Schnitt, den Sie ab jetzt abhaken, wird als Entnahme auf diesen Auftrag gebucht.',
  },
  run: {
    heading: 'Strecken',
    total_one: '{{count}} Strecke · {{length}} Zuschnitt',
    total_other: '{{count}} Strecken · {{length}} Zuschnitt',
    defaultLabel: 'Strecke {{number}}',
    addRuns: 'Strecken eintragen',
    add: 'Eintragen',
    done: 'Fertig',
    edit: 'Strecke ändern',
    length: 'Länge',
    quantity: 'Anzahl',
    label: 'Bezeichnung',
    added: 'Strecke {{number}} eingetragen: {{run}}',
    doneCount_one: '{{count}} schon geschnitten',
    doneCount_other: '{{count}} schon geschnitten',
    doneCutsStay: 'Erledigte Schnitte behalten ihre Länge.',
    notWhole: 'Geben Sie eine ganze Zahl ab 1 ein',
    belowDone: '{{minimum}} sind schon geschnitten. Geben Sie mindestens {{minimum}} ein.',
    tooMany: 'Ein Plan fasst bis zu {{limit}} Strecken. Geben Sie höchstens {{maximum}} ein.',
    planFull:
      'Ein Plan fasst bis zu {{limit}} Strecken. Schließen Sie ihn ab und planen Sie dann den Rest.',
    deleteTitle: 'Diese Strecke löschen?',
    deleteMessage: '{{run}} wird aus dem Plan entfernt. Keine Trommel ändert sich.',
  },
  verdict: {
    fits: 'Alle Strecken passen.',
    complete: 'Alle Strecken sind geschnitten.',
    unplaced_one: '{{count}} Strecke passt nicht.',
    unplaced_other: '{{count}} Strecken passen nicht.',
    outdated:
      'Ihre Trommeln haben sich seit der Planung geändert. Planen Sie neu: Erledigte Schnitte bleiben erhalten.',
  },
  sections: {
    unplaced: 'Passt nicht',
    reels: 'Erledigte Schnitte abhaken',
  },
  unplaced: {
    noStock: 'Von diesem Kabel ist hier keine Trommel im Bestand.',
    tooLong: 'Länger als jede Trommel. Die längste zählt mit {{longestReel}}.',
    noRoom: 'Nach den anderen Schnitten misst der längste Rest {{longestRemnant}}.',
    fitsNow: 'Jetzt reicht das Kabel. Planen Sie neu.',
    possible: '{{name}} ist nur geschätzt und könnte reichen. Prüfen Sie die tatsächliche Länge.',
  },
  reel: {
    estimate: 'Geschätzt, daher zählt die Untergrenze: {{length}}',
    cuts_one: '{{count}} Schnitt · {{length}}',
    cuts_other: '{{count}} Schnitte · {{length}}',
    remnant: 'Rest {{length}}',
    estimatedRemnant: 'Rest wohl {{length}} oder mehr',
    shortfall: 'Es fehlen {{length}}',
  },
  changes: {
    length: 'Die Länge hat sich geändert. Geplant waren {{expected}}, jetzt zählen {{usable}}.',
    moved: 'Diese Trommel ist jetzt an einem anderen Lagerort.',
    retyped: 'Diese Trommel hat jetzt einen anderen Kabeltyp.',
    archived: 'Diese Trommel wurde archiviert.',
    deleted: 'Diese Trommel wurde gelöscht.',
  },
  cut: {
    piece: '{{number}} von {{total}}',
    source: '{{length}} von {{name}}',
    blocked: 'Passt nicht mehr',
  },
  undo: {
    title: 'Schnitt rückgängig machen?',
    message: '{{length}} werden auf {{name}} zurückgebucht.',
    confirm: 'Rückgängig machen',
    cancel: 'Schnitt behalten',
  },
  discard: {
    action: 'Plan verwerfen',
    title: 'Diesen Plan verwerfen?',
    message_one:
      '{{count}} Strecke ist noch nicht geschnitten. Erledigte Schnitte bleiben im Verlauf.',
    message_other:
      '{{count}} Strecken sind noch nicht geschnitten. Erledigte Schnitte bleiben im Verlauf.',
  },
};
