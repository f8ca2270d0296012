import NAME_FORMS from './data/nameForms.json';

/** A civil or familiar form of a name, and the church name that stands for it. */
export interface NameSubstitution {
  form: string;
  churchName: string;
}

const SUBSTITUTIONS: NameSubstitution[] = Object.entries(NAME_FORMS).flatMap(([churchName, forms]) =>
  forms.map((form) => ({ form, churchName })),
);

/** The substitutions whose form starts with `prefix`, which is in lower case. */
export function findSubstitutionsByPrefix(prefix: string): NameSubstitution[] {
  return SUBSTITUTIONS.filter(({ form }) => form.toLowerCase().startsWith(prefix));
}

/** The substitutions whose form equals `word`, which is in lower case. */
export function findSubstitutions(word: string): NameSubstitution[] {
  return SUBSTITUTIONS.filter(({ form }) => form.toLowerCase() === word);
}
