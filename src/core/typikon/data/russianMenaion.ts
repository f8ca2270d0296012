import type { Menaion, MenaionVolume } from '../menaion';

export const RUSSIAN_MENAION: Menaion = {
  monthLoaders: [
    () => require('./russian/01.json') as MenaionVolume,
    () => require('./russian/02.json') as MenaionVolume,
    () => require('./russian/03.json') as MenaionVolume,
    () => require('./russian/04.json') as MenaionVolume,
    () => require('./russian/05.json') as MenaionVolume,
    () => require('./russian/06.json') as MenaionVolume,
    () => require('./russian/07.json') as MenaionVolume,
    () => require('./russian/08.json') as MenaionVolume,
    () => require('./russian/09.json') as MenaionVolume,
    () => require('./russian/10.json') as MenaionVolume,
    () => require('./russian/11.json') as MenaionVolume,
    () => require('./russian/12.json') as MenaionVolume,
  ],
  loadMovable: () => require('./russian/movable.json') as MenaionVolume,
};
