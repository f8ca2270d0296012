import { SUNDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import { renderServicePlan } from '../render/renderServicePlan';
import { createPlan, createSaint, renderText } from './typikonFixtures';
import type { DayOptions } from './typikonFixtures';

const ROMANIAN_SUNDAY: DayOptions = {
  edition: 'ro',
  weekday: SUNDAY,
  commemorations: [createSaint({ subject: 'other', isPlural: true, feastSign: FEAST_SIGN.sixStichera })],
  menaion: { saint: { lordIHaveCried: { tones: [1], glory: { tone: 6 } }, troparion: { tone: 8 } } },
};

describe('agreement', () => {
  it('uses "ale" for several stichera', () => {
    expect(renderText(ROMANIAN_SUNDAY)).toContain(
      'se pun 10 stihiri: 6 ale Învierii, glasul al 3-lea, și 4 ale sfinților, glasul 1.',
    );
  });

  it('uses "a" for a doxastikon', () => {
    expect(renderText(ROMANIAN_SUNDAY)).toContain('Slavă... a sfinților, glasul al 6-lea');
  });

  it('uses "al" for a troparion and for the theotokion after it', () => {
    expect(renderText(ROMANIAN_SUNDAY)).toContain(
      'Slavă... al sfinților, glasul al 8-lea, Și acum... al Născătoarei',
    );
  });

  it('uses the feminine genitive for a woman', () => {
    const commemorations = [createSaint({ subject: 'monastic', gender: 'female' })];
    expect(renderText({ edition: 'ro', commemorations })).toContain('troparul cuvioasei');
  });

  it.each([
    [1, 'Evanghelia întâi a Învierii'],
    [11, 'Evanghelia a 11-a a Învierii'],
  ])('words resurrection Gospel %i', (resurrectionGospel, expected) => {
    expect(renderText({ ...ROMANIAN_SUNDAY, resurrectionGospel })).toContain(expected);
  });
});

describe('Romanian usage', () => {
  it.each([
    [2, 'Astăzi mântuirea'],
    [5, 'Înviat-ai din mormânt'],
  ])('ends Sunday Matins in tone %i with "%s"', (tone, expected) => {
    expect(renderText({ ...ROMANIAN_SUNDAY, tone })).toContain(expected);
  });

  it('has no litia on an ordinary Sunday', () => {
    expect(renderText(ROMANIAN_SUNDAY)).not.toContain('La Litie');
  });

  it('has a litia for a saint with a vigil', () => {
    const commemorations = [createSaint({ feastSign: FEAST_SIGN.vigil })];
    expect(renderText({ edition: 'ro', commemorations })).toContain('La Litie');
  });

  it('serves Sunday Matins in the morning', () => {
    const [sections] = renderServicePlan(createPlan(ROMANIAN_SUNDAY), 'ro').orders;
    expect(sections?.map(({ servedOn }) => servedOn)).toEqual(['eve', 'day', 'day', 'day']);
  });
});

it('points to the Menaion for the readings of a polyeleos saint that the calendar lacks', () => {
  const commemorations = [createSaint({ feastSign: FEAST_SIGN.polyeleos })];
  expect(renderText({ edition: 'ro', commemorations })).toContain(
    'Pentru Apostolul și Evanghelia mucenicului, vezi în Minei.',
  );
});

it('names a polyeleos saint whom no order sings', () => {
  const commemorations = [createSaint({ title: 'Sf. Mucenic', feastSign: FEAST_SIGN.polyeleos })];
  const plan = createPlan({ commemorations, festalPeriod: { feast: 'dormition', phase: 'feast' } });
  expect(renderServicePlan(plan, 'ro').preambleHtml).toContain('le poate muta în altă zi: Sf. Mucenic.');
});

it('says that the text is generated and unofficial', () => {
  expect(renderServicePlan(createPlan(ROMANIAN_SUNDAY), 'ro').preambleHtml).toMatch(
    /generată de program.*Nu este un text oficial/,
  );
});
