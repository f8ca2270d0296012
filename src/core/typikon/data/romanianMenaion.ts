import type { Menaion, MenaionVolume } from '../menaion';

export const ROMANIAN_MENAION: Menaion = {
  monthLoaders: [
    () => require('./romanian/01.json') as MenaionVolume,
    () => require('./romanian/02.json') as MenaionVolume,
    () => require('./romanian/03.json') as MenaionVolume,
    () => require('./romanian/04.json') as MenaionVolume,
    () => require('./romanian/05.json') as MenaionVolume,
    () => require('./romanian/06.json') as MenaionVolume,
    () => require('./romanian/07.json') as MenaionVolume,
    () => require('./romanian/08.json') as MenaionVolume,
    () => require('./romanian/09.json') as MenaionVolume,
    () => require('./romanian/10.json') as MenaionVolume,
    () => require('./romanian/11.json') as MenaionVolume,
    () => require('./romanian/12.json') as MenaionVolume,
  ],
  loadMovable: () => require('./romanian/movable.json') as MenaionVolume,
};
