import type { Settings } from '../settings/settings';

type Wording = Record<Settings['slavonicScript'], string>;

function createWording(church: string, civil: string): Wording {
  return { church, civil };
}

function createProphecyWording(church: string, civil: string): Wording {
  return createWording(`Прⷪ҇ро́чества ${church}`, `Проро́чества ${civil}`);
}

function createGospelWording(church: string, civil: string): Wording {
  return createWording(`Ѿ ${church} ст҃а́гѡ є҆ѵⷢ҇лїа`, `От ${civil} свята́го Ева́нгелия`);
}

function createCatholicEpistleWording(church: string, civil: string): Wording {
  return createWording(`Собо́рнагѡ посла́нїѧ ${church}`, `Собо́рнаго посла́ния ${civil}`);
}

function createPaulineEpistleWording(church: string, civil: string): Wording {
  return createWording(`${church} посла́нїѧ ст҃а́гѡ а҆пⷭ҇ла па́ѵла`, `${civil} посла́ния свята́го апо́стола Па́вла`);
}

/** The words before «чтение». An Epistle is announced without its ordinal number. */
const WORDINGS: [bookCodes: string[], wording: Wording][] = [
  [['GEN'], createWording('Бытїѧ̀', 'Бытия́')],
  [['EXO'], createWording('И҆схо́да', 'Исхо́да')],
  [['NUM'], createWording('Чи́слъ', 'Числ')],
  [['DEU'], createWording('Второзако́нїѧ', 'Второзако́ния')],
  [['JOS'], createWording('І҆исꙋ́са наѵи́на', 'Иису́са Нави́на')],
  [['JDG'], createWording('Сꙋде́й', 'Суде́й')],
  [['1KI'], createWording('Ца́рствъ тре́тїихъ', 'Царств тре́тиих')],
  [['2KI'], createWording('Ца́рствъ четве́ртыхъ', 'Царств четве́ртых')],
  [['JOB'], createWording('І҆́ѡва', 'И́ова')],
  [['PRO'], createWording('При́тчей', 'При́тчей')],
  [['WIS'], createWording('Премꙋ́дрости соломѡ́ни', 'Прему́дрости Соломо́ни')],
  [['ISA'], createProphecyWording('и҆са́їина', 'Иса́иина')],
  [['JER'], createProphecyWording('і҆еремі́ина', 'Иереми́ина')],
  [['EZK'], createProphecyWording('і҆езекі́илева', 'Иезеки́илева')],
  [['DAN'], createProphecyWording('данїи́лова', 'Дании́лова')],
  [['JOL'], createProphecyWording('і҆ѡи́лева', 'Иои́лева')],
  [['JON'], createProphecyWording('і҆ѡ́нина', 'Ио́нина')],
  [['MIC'], createProphecyWording('мїхе́ина', 'Михе́ина')],
  [['ZEP'], createProphecyWording('софо́нїева', 'Софо́ниева')],
  [['ZEC'], createProphecyWording('заха́рїина', 'Заха́риина')],
  [['MAL'], createProphecyWording('малахі́ина', 'Малахи́ина')],
  [['MAT'], createGospelWording('матѳе́а', 'Матфе́я')],
  [['MRK'], createGospelWording('ма́рка', 'Ма́рка')],
  [['LUK'], createGospelWording('лꙋкѝ', 'Луки́')],
  [['JHN'], createGospelWording('і҆ѡа́нна', 'Иоа́нна')],
  [['ACT'], createWording('Дѣѧ́нїй ст҃ы́хъ а҆пⷭ҇лъ', 'Дея́ний святы́х апо́стол')],
  [['JAS'], createCatholicEpistleWording('і҆а́кѡвлѧ', 'Иа́ковля')],
  [['1PE', '2PE'], createCatholicEpistleWording('петро́ва', 'Петро́ва')],
  [['1JN', '2JN', '3JN'], createCatholicEpistleWording('і҆ѡа́ннова', 'Иоа́ннова')],
  [['JUD'], createCatholicEpistleWording('і҆ꙋ́дина', 'Иу́дина')],
  [['ROM'], createPaulineEpistleWording('Къ ри́млѧнѡмъ', 'К Ри́мляном')],
  [['1CO', '2CO'], createPaulineEpistleWording('Къ корі́нѳѧнѡмъ', 'К Кори́нфяном')],
  [['GAL'], createPaulineEpistleWording('Къ гала́тѡмъ', 'К Гала́том')],
  [['EPH'], createPaulineEpistleWording('Ко є҆фесе́ємъ', 'Ко Ефесе́ем')],
  [['PHP'], createPaulineEpistleWording('Къ фїлїпписі́ємъ', 'К Филипписи́ем')],
  [['COL'], createPaulineEpistleWording('Къ колосса́ємъ', 'К Колосса́ем')],
  [['1TH', '2TH'], createPaulineEpistleWording('Къ солꙋ́нѧнѡмъ', 'К Солу́няном')],
  [['1TI', '2TI'], createPaulineEpistleWording('Къ тїмоѳе́ю', 'К Тимофе́ю')],
  [['TIT'], createPaulineEpistleWording('Къ ті́тꙋ', 'К Ти́ту')],
  [['PHM'], createPaulineEpistleWording('Къ фїлимо́нꙋ', 'К Филимо́ну')],
  [['HEB'], createPaulineEpistleWording('Ко є҆вре́ємъ', 'Ко Евре́ем')],
];

/**
 * The Slavonic words with which the reader announces a reading from `bookCode`.
 * Null for Leviticus and Baruch, which the service books read under another book's title.
 */
export function getAnnouncement(bookCode: string, script: Settings['slavonicScript']): string | null {
  const wording = WORDINGS.find(([bookCodes]) => bookCodes.includes(bookCode))?.[1];
  if (!wording) return null;
  return script === 'church' ? `${wording.church} чте́нїе.` : `${wording.civil} чте́ние.`;
}
