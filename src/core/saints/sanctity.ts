/** Each kind of sanctity, with the title that precedes a man's and a woman's name. */
export const SANCTITY_TITLES = {
  angel: { male: 'Архангел', female: 'Архангел' },
  forerunner: { male: 'Пророк', female: 'Пророчица' },
  prophet: { male: 'Пророк', female: 'Пророчица' },
  apostle: { male: 'Апостол', female: 'Апостол' },
  apostleOfSeventy: { male: 'Апостол от семидесяти', female: 'Апостол от семидесяти' },
  equalToApostles: { male: 'Равноапостольный', female: 'Равноапостольная' },
  hierarch: { male: 'Святитель', female: 'Святитель' },
  greatMartyr: { male: 'Великомученик', female: 'Великомученица' },
  martyr: { male: 'Мученик', female: 'Мученица' },
  hieromartyr: { male: 'Священномученик', female: 'Мученица' },
  monasticMartyr: { male: 'Преподобномученик', female: 'Преподобномученица' },
  passionBearer: { male: 'Страстотерпец', female: 'Страстотерпица' },
  confessor: { male: 'Исповедник', female: 'Исповедница' },
  hieroconfessor: { male: 'Священноисповедник', female: 'Исповедница' },
  monasticConfessor: { male: 'Преподобноисповедник', female: 'Преподобноисповедница' },
  monastic: { male: 'Преподобный', female: 'Преподобная' },
  unmercenary: { male: 'Бессребреник', female: 'Бессребреница' },
  rightBelieving: { male: 'Благоверный', female: 'Благоверная' },
  blessed: { male: 'Блаженный', female: 'Блаженная' },
  righteous: { male: 'Праведный', female: 'Праведная' },
  saint: { male: 'Святой', female: 'Святая' },
};

export type Sanctity = keyof typeof SANCTITY_TITLES;
