import { FEAST_SIGN } from '../day/dayEntry';
import type { PrintedSign } from '../day/dayEntry';

/** Whom a commemoration honours. It decides the vestment colour and the wording of rubrics. */
export const SUBJECTS = [
  'lord',
  'cross',
  'theotokos',
  'angel',
  'forerunner',
  'prophet',
  'apostle',
  'equalToApostles',
  'hierarch',
  'greatMartyr',
  'martyr',
  'hieromartyr',
  'monasticMartyr',
  'passionBearer',
  'confessor',
  'hieroconfessor',
  'monastic',
  'unmercenary',
  'rightBelieving',
  'foolForChrist',
  'righteous',
  'departed',
  'other',
] as const;

export const COMMEMORATION_KINDS = [
  'feast',
  'forefeast',
  'afterfeast',
  'leavetaking',
  'saint',
  'synaxis',
  'icon',
  'event',
  'sunday',
  'saturday',
  'memorial',
] as const;

export type Subject = (typeof SUBJECTS)[number];
export type CommemorationKind = (typeof COMMEMORATION_KINDS)[number];

/** One entry of a calendar, in either edition. */
export interface Commemoration {
  /** Stable within the edition. */
  id: string;
  /** In the edition's language. */
  title: string;
  shortTitle: string | null;
  kind: CommemorationKind;
  subject: Subject;
  /** A value of `FEAST_SIGN`. */
  feastSign: number;
  /** Romanian edition only. */
  printedSign?: PrintedSign | null;
  /** For grammatical agreement; a mixed group is `male`. Null when the subject is not a person. */
  gender: 'male' | 'female' | null;
  isPlural: boolean;
  personIds: string[];
}

export function getHighestFeastSign(commemorations: Pick<Commemoration, 'feastSign'>[]): number {
  return Math.max(FEAST_SIGN.none, ...commemorations.map(({ feastSign }) => feastSign));
}

export function isForefeastOrAfterfeast({ kind }: Commemoration): boolean {
  return kind === 'forefeast' || kind === 'afterfeast';
}
