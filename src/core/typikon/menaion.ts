/**
 * What is known of one service of the Menaion. Throughout, an absent field means "not known" and the
 * instructions then point to the book; `null` or an empty list means that the service has no such hymn.
 */
export interface MenaionService {
  /** The genitive by which rubrics cite the service, where the class of the saint does not describe it. */
  label?: string;
  /** The genitive with the name, used when two saints are sung together. */
  name?: string;
  /** The `FEAST_SIGN` with which the service is sung when the rector chooses it, if above its calendar sign. */
  optionalRank?: number;
  /** Stichera at "Lord, I have cried" when the service is sung alone on a weekday, if not the usual count. */
  sticheronCount?: number;
  /** Troparia of each of its own canons, when it is sung alone on a weekday with no other canon. */
  canonCounts?: number[];
  hasTwoCanons?: boolean;
  lordIHaveCried?: SticheraFacts;
  litia?: SticheraFacts;
  aposticha?: SticheraFacts;
  praises?: SticheraFacts;
  matinsAposticha?: SticheraFacts;
  troparion?: HymnFacts | null;
  /** Whether its troparion is sung at "Both now" instead of a theotokion. */
  closesTroparia?: boolean;
  kontakion?: HymnFacts | null;
  hasIkos?: boolean;
  canon?: HymnFacts;
  /** After ode 3. */
  sessionalHymn?: HymnFacts;
  /** Whether that hymn is a hypakoe, which is sung once and has no theotokion. */
  hasHypakoe?: boolean;
  hasExapostilarion?: boolean;
  matinsProkeimenon?: HymnFacts;
  /** After Psalm 50. */
  gospelSticheron?: HymnFacts;
  /** Whether an ode of its canon is read at the Beatitudes. */
  hasBeatitudes?: boolean;
  /** Afterfeasts only: the ode of the festal canon that is read at the Beatitudes. */
  beatitudesOde?: number;
  /** At the Liturgy. */
  prokeimenon?: HymnFacts | null;
  communionHymn?: HymnFacts;
}

export interface HymnFacts {
  tone?: number;
  /** The opening words, without quotation marks or an ellipsis. */
  incipit?: string;
}

interface SticheraFacts {
  /** The tones of the service's own stichera, in order. */
  tones?: number[];
  /** Praises only: their count on a weekday, if not 4. */
  count?: number;
  /** One sticheron, with its verse, that follows the aposticha of the Octoechos. */
  addedSticheron?: HymnFacts;
  glory?: HymnFacts | null;
  /** Feasts only. Without `glory` it is sung at "Glory, both now". */
  bothNow?: HymnFacts;
}

export type SticheraSlot = 'lordIHaveCried' | 'litia' | 'aposticha' | 'praises' | 'matinsAposticha';

/**
 * One data file. A key is a commemoration id, a `SpecialDayId`, or `MM-DD` for the hymns of a forefeast,
 * great feast or afterfeast on that day.
 */
export type MenaionVolume = Record<string, MenaionService>;

export interface Menaion {
  /** January first. Each volume is loaded when first used. */
  monthLoaders: (() => MenaionVolume)[];
  /** Services whose month depends on the year, or that the Typikon appoints to a Sunday. */
  loadMovable: () => MenaionVolume;
}

export function findMenaionService(menaion: Menaion, month: number, key: string): MenaionService | undefined {
  return menaion.monthLoaders[month - 1]?.()[key] ?? menaion.loadMovable()[key];
}
