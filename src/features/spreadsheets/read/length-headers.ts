// What a header says about a column of numbers. Each pattern matches one folded word.
import type { Header } from '@/utils/spreadsheet/header';

function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(${alternatives.join('|')})$`);
}

/** Each entry lists English, French and German words. A word belongs to its first entry. */
const WORD_PATTERNS = {
  percentage: createWordPattern('%|percent(age)?|pct', 'pourcentage|taux', 'prozent|anteil'),
  price: createWordPattern(
    '[€$£]|eur|usd|gbp|chf|price|cost|value|rate',
    'prix|cout|valeur|tarif|montant|pu',
    '\\w*(preis|wert|kosten)|ek|vk',
  ),
  dimension: createWordPattern(
    'weight|kg|lbs?|width|height|depth|dia|diam|od|o|flange|radius|ohms?|db',
    'poids|masse|largeur|hauteur|diametre|rayon',
    '\\w*(gewicht|breite|hohe|durchmesser|radius)',
  ),
  plan: createWordPattern(
    'min(imum)?|max(imum)?|reorder|target|reserved|allocated|required|needed|order(ed)?|margin',
    'mini(male?)?|maxi|seuil|reservee?s?|command(ee?s?|er)|besoin|marge',
    'mindest|melde|hochst|soll|reserviert|bestellt?|bedarf|toleranz',
  ),
  mark: createWordPattern(
    'mark(ing|er)?s?|seq(uential|uence)?|reading',
    'marquage|marque|repere|index',
    'markierung|marke|metrierung|stand',
  ),
  used: createWordPattern(
    'used|usage|issued|cut|taken|consumed|pulled|installed|out',
    '(utilise|consomme|preleve|tire|pose|coupe|sorti)e?s?|consommation',
    'verbrauch(te?|s)?|entnahme|entnommene?|abgang|(waren)?ausgang|verlegte?|verbaute?',
  ),
  goodsIn: createWordPattern(
    'received|receipts?|added|returned|incoming',
    'entrees?|recue?s?|reception|retours?',
    'zugangs?|(waren)?eingangs?|ruckgabe',
  ),
  current: createWordPattern('current|now', 'actuel(le)?', 'aktuell(er?)?'),
  remaining: createWordPattern(
    'remain(ing|s|der)?|rem|left|leftover|bal(ance)?|actual|counted|closing',
    'restante?s?|reste|reliquat|solde|reelle|residuel(le)?',
    'rest|verbleibend(er?)?|ubrig|ist|gezahlt',
  ),
  available: createWordPattern('avail(able)?', 'dispo(nibles?)?', 'verfugbar(er?)?|vorhanden'),
  delivered: createWordPattern(
    'delivered|supplied|purchased|bought|orig(inal)?|initial|opening|full|new|nominal|capacity|pack',
    '(livre|achete)e?s?|initiale|origine|nominale|neuf|conditionnement',
    'liefer|geliefert(e)?|ursprungs|ursprunglich(er?)?|ausgangs|nenn|voll|gebinde',
  ),
  inner: createWordPattern('inner|inside|core|bottom', 'int(erieure?)?', 'innen|innerer?'),
  outer: createWordPattern('outer|outside|top', 'ext(erieure?)?', 'aussen|ausserer?'),
  start: createWordPattern('start(ing)?|begin(ning)?|first', 'debut|depart', 'anfangs?'),
  end: createWordPattern('end(ing)?|finish|last', 'fin(al)?', 'ende'),
  total: createWordPattern('total|sum', 'totale', 'gesamt|summe'),
  stock: createWordPattern('stock|hand|inventory|soh|qoh', 'inventaire', 'bestand|vorrat|lager'),
  quantity: createWordPattern('qty|quantity|amount|count', 'qte|quantite', 'menge'),
  length: createWordPattern(
    'length|len|lgth|met(er|re)age',
    'longueur|long|lgr?|metrage|lineaire',
    'lae?nge|meter|meterzahl',
  ),
  items: createWordPattern(
    'reels|drums|spools|rolls|coils|boxes|pcs|pieces',
    'tourets|couronnes|bobines|rouleaux|nombre|nb|nbre?',
    'trommeln|ringe|rollen|spulen|anzahl|anz|stuck(zahl)?|stk',
  ),
  size: createWordPattern('size', 'taille', 'grosse'),
  each: createWordPattern('each|per', 'unitaire|par', 'je|pro|einzel'),
  identifier: createWordPattern(
    'id|code|line|item|bin|shelf|rack|batch|job|po|year|days|rating',
    'n|lot|ligne|casier|chantier|annee|jours',
    '\\w*(nr|nummer)|pos|regal|fach|charge|auftrag|jahr|tage',
  ),
  filler: createWordPattern(
    'cable|wire|reel|drum|spool|roll|coil|box|jacket|sheath|no|number|of|on|in|at|over|approx|est|lin(ear)?',
    'touret|couronne|bobine|metrique|de|du|d|en|sur|env(iron)?',
    'kabel|trommel|ring|rolle|der|auf|am|im|noch|ca|lfd',
  ),
};
type WordClass = keyof typeof WORD_PATTERNS | 'unknown';
const WORD_CLASSES = Object.keys(WORD_PATTERNS) as (keyof typeof WORD_PATTERNS)[];

const GERMAN_COMPOUND_PATTERN =
  /^(\w{3,}?)(meter)?(lae?nge|menge|(?:be)?stand|meter|markierung|marke|grosse)$/;
const ON_REEL_PATTERN = /\b(on|sur|auf)( the| le| der)? (reel|drum|spool|touret|trommel)\b/;
/** `Goods in`, `In (m)` and `Metres in`. */
const GOODS_IN_PATTERN = /^(?!length in UNIT).*\bin( UNIT)?$/;

export type LengthKind =
  | 'remaining'
  | 'stock'
  | 'quantity'
  | 'plain'
  | 'total'
  | 'delivered'
  /** A length unit or a stock beside unknown words: `March (m)`, `Stock 2026`. */
  | 'partlyKnown'
  | 'unknown'
  | 'used'
  /** One of several uses: `Cut 1`. */
  | 'partialUse'
  | 'goodsIn'
  | 'percentage'
  | 'count';

const MARK_SIDES = ['inner', 'outer', 'current', 'start', 'end'] as const;

export interface MarkHeader {
  side: (typeof MARK_SIDES)[number];
  /** False for a bare `Start` or `End`, which can also be an opening or a closing stock. */
  isExplicit: boolean;
}

function classifyWords({ words }: Header): Set<WordClass> {
  const simpleWords = words.flatMap(
    (word) => GERMAN_COMPOUND_PATTERN.exec(word)?.slice(1).filter(Boolean) ?? word,
  );
  return new Set(
    simpleWords.map(
      (word) => WORD_CLASSES.find((name) => WORD_PATTERNS[name].test(word)) ?? 'unknown',
    ),
  );
}

export function parseMarkHeader(header: Header): MarkHeader | null {
  const classes = classifyWords(header);
  const side = MARK_SIDES.find((name) => classes.has(name));
  const allowedClasses: WordClass[] = [...MARK_SIDES, 'mark', 'filler', 'length'];
  if (!side || [...classes].some((name) => !allowedClasses.includes(name))) return null;
  if (header.unit !== null && header.unit !== 'm' && header.unit !== 'ft') return null;

  const isExplicit = classes.has('mark') || side === 'inner' || side === 'outer';
  const isLength = side === 'current' || /length|longueur|lae?nge/.test(header.key);
  return isExplicit || !isLength ? { side, isExplicit } : null;
}

/** Returns null for a header that rules out lengths and numbers of reels. */
export function findLengthKind(header: Header): LengthKind | null {
  const classes = classifyWords(header);
  const hasAny = (...names: WordClass[]): boolean => names.some((name) => classes.has(name));
  const hasSmallUnit = header.unit === 'mm' || header.unit === 'cm' || header.unit === 'in';
  const isLength = classes.has('length') || (header.unit !== null && !hasSmallUnit);

  if (hasAny('price', 'dimension', 'plan', 'mark', 'inner', 'outer')) return null;
  if (!isLength && classes.has('identifier')) return null;
  if (!isLength && classes.has('unknown')) {
    if (hasAny('remaining', 'available', 'stock')) return 'partlyKnown';
    return classes.has('used') ? 'partialUse' : 'unknown';
  }
  if (classes.has('percentage')) return 'percentage';
  if (classes.has('goodsIn') || GOODS_IN_PATTERN.test(header.key)) return 'goodsIn';
  if (classes.has('items') && !isLength) return classes.has('used') ? null : 'count';
  if (classes.has('used') && !classes.has('remaining')) return 'used';
  // Without a unit, `Available` and `Qty left` can be numbers of reels.
  const isQuantityLeft =
    classes.has('remaining') && classes.has('quantity') && header.words.length > 1;
  if (!isLength && (classes.has('available') || isQuantityLeft)) return 'stock';
  if (hasAny('remaining', 'available', 'current') || ON_REEL_PATTERN.test(header.key))
    return 'remaining';
  if (hasAny('delivered', 'start') || (classes.has('size') && isLength)) return 'delivered';
  if (classes.has('total')) return 'total';
  if (classes.has('each') && isLength) return 'plain';
  if (classes.has('stock')) return 'stock';
  if (classes.has('quantity')) return 'quantity';
  if (classes.has('length')) return 'plain';
  if (classes.has('end')) return 'partlyKnown';
  if (!isLength) return null;
  return classes.has('unknown') ? 'partlyKnown' : 'plain';
}
