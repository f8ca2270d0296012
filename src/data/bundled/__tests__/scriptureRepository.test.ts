import { parseVerseRanges } from '../../../core/scripture/parseVerseRanges';
import { createScriptureRepository } from '../scriptureRepository';

const VERSE_RANGES = parseVerseRanges('EPH 4:1');

/** Every file has one verse, whose text is the file's name. */
function createFileReader() {
  return jest.fn((fileName: string) => Promise.resolve<string | null>(`#4\n1 ${fileName}\n`));
}

describe('createScriptureRepository', () => {
  it('reads only the files of the requested book, once', async () => {
    const readFile = createFileReader();
    const repository = createScriptureRepository(readFile);

    await Promise.all([
      repository.loadPassage(VERSE_RANGES, 'church'),
      repository.loadPassage(VERSE_RANGES, 'church'),
    ]);

    expect(readFile.mock.calls.flat()).toEqual(['slavonic_eph.txt', 'russian_eph.txt']);
  });

  it('takes the Slavonic text from the civil-script file on request', async () => {
    const passage = await createScriptureRepository(createFileReader()).loadPassage(VERSE_RANGES, 'civil');

    expect(passage).toMatchObject({ verses: [{ slavonic: 'civil_eph.txt', russian: 'russian_eph.txt' }] });
  });

  it('reports a build without the texts', async () => {
    const repository = createScriptureRepository(createFileReader().mockResolvedValue(null));

    expect(await repository.loadPassage(VERSE_RANGES, 'church')).toEqual({ status: 'notBundled' });
  });

  it('reads a file again after a failed read', async () => {
    const repository = createScriptureRepository(
      createFileReader().mockRejectedValueOnce(new Error('I/O error')),
    );

    await expect(repository.loadPassage(VERSE_RANGES, 'church')).rejects.toThrow('I/O error');
    expect(await repository.loadPassage(VERSE_RANGES, 'church')).toMatchObject({ status: 'ready' });
  });
});
