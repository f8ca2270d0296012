import { useMemo, useState } from 'react';
import { XStack } from 'tamagui';

import { getCivilDate, getJulianDate } from '../../../core/date/dayNumber';
import { splitIsoDate } from '../../../core/date/isoDate';
import { formatMonthDay } from '../../../core/i18n/formatDate';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { paschalionMessages } from '../../../core/i18n/messages/paschalionMessages';
import { toolsMessages } from '../../../core/i18n/messages/toolsMessages';
import { yearMessages } from '../../../core/i18n/messages/yearMessages';
import { computePaschalion } from '../../../core/paschalion/computePaschalion';
import type { Paschalion } from '../../../core/paschalion/computePaschalion';
import { getNextPascha } from '../../../core/paschalion/getNextPascha';
import { MAX_YEAR, MIN_YEAR, parseYearInput } from '../../../core/paschalion/yearInput';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../hooks/useSetting';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { AccentProvider } from '../../theme/AccentProvider';
import { PaschalionLists } from './PaschalionLists';
import { useDayPressHandler } from './useDayPressHandler';
import { YearBand } from './YearBand';

const GREGORIAN_REFORM_YEAR = 1582;

function PaschaCard({ paschalion: { year, pascha } }: { paschalion: Paschalion }) {
  const language = useSetting('language');
  const messages = paschalionMessages[language];
  const civilDate = formatMonthDay(getCivilDate(pascha), language);
  const getPressHandler = useDayPressHandler();
  const onPress = getPressHandler(pascha);
  const card = (
    <AccentProvider colour="red">
      <HeroCard gap="$xs" aria-live="polite">
        <AppText variant="label" color="$accent">
          {messages.formatPaschaLabel(year)}
        </AppText>
        <XStack flexWrap="wrap" alignItems="baseline" columnGap="$sm">
          <AppText
            variant="feastTitle"
            baseSize={30}
            role="heading"
            aria-label={`${civilDate} ${messages.newStyle}`}
          >
            {civilDate}
          </AppText>
          <AppText color="$secondaryText" aria-hidden>
            {messages.newStyle}
          </AppText>
        </XStack>
        <AppText color="$secondaryText">
          {dateMessages[language].formatOldStyle(formatMonthDay(getJulianDate(pascha), language))}
        </AppText>
        {year <= GREGORIAN_REFORM_YEAR && (
          <AppText variant="caption" color="$secondaryText">
            {messages.prolepticNote}
          </AppText>
        )}
      </HeroCard>
    </AccentProvider>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

export function PaschalionScreen() {
  const language = useSetting('language');
  const nextPaschaYear = splitIsoDate(getNextPascha(useAppSelector(selectToday))).year;
  const [yearText, setYearText] = useState(String(nextPaschaYear));
  const year = parseYearInput(yearText);
  const paschalion = useMemo(() => (year === null ? null : computePaschalion(year)), [year]);
  const messages = paschalionMessages[language];
  const { year: yearLabel, previousYear, nextYear } = yearMessages[language];
  const stepYear = (yearCount: number) =>
    setYearText(String(year === null ? nextPaschaYear : year + yearCount));
  return (
    <Screen title={toolsMessages[language].paschalion}>
      <TextField
        label={yearLabel}
        value={yearText}
        onChangeText={setYearText}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        error={year === null ? messages.formatYearError(MIN_YEAR, MAX_YEAR) : null}
        actions={
          <>
            <IconButton
              icon="chevron-left"
              label={previousYear}
              isDisabled={year === MIN_YEAR}
              onPress={() => stepYear(-1)}
            />
            <IconButton
              icon="chevron-right"
              label={nextYear}
              isDisabled={year === MAX_YEAR}
              onPress={() => stepYear(1)}
            />
          </>
        }
      />
      {paschalion && (
        <>
          <PaschaCard paschalion={paschalion} />
          <SectionLabel>{messages.band}</SectionLabel>
          <YearBand paschalion={paschalion} />
          <PaschalionLists paschalion={paschalion} />
        </>
      )}
    </Screen>
  );
}
