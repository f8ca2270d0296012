import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';

import type { Reading } from '../../../../core/day/dayEntry';
import { dayMessages } from '../../../../core/i18n/messages/dayMessages';
import { liturgyMessages } from '../../../../core/i18n/messages/liturgyMessages';
import { readingsMessages } from '../../../../core/i18n/messages/readingsMessages';
import { getReadingGroupId, groupReadings } from '../../../../core/scripture/readingGroups';
import { SPACE } from '../../../../core/theme/metrics';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/surfaces';
import { Touchable } from '../../../components/Touchable';
import { useInterfaceScale } from '../../../hooks/useInterfaceScale';
import { useMessages } from '../../../hooks/useMessages';
import { useSetting } from '../../../hooks/useSetting';

/** A larger group lists its first reading and the number of the others. */
const MAX_LISTED_COUNT = 3;
/** At 100% text. A longer reference wraps where that lets three columns fit. */
const NARROW_COLUMN_WIDTH = 107;
const COLUMN_GAP = 10;

function ReadingLink({ reading, title, detail }: { reading: Reading; title: string; detail: string | null }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      paddingVertical="$xxs"
      onPress={() => navigation.navigate('Readings', { reading })}
    >
      <AppText variant="badge" color="$accent">
        {title}
      </AppText>
      {detail !== null && (
        <AppText variant="caption" color="$secondaryText">
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

function GroupLinks({ readings }: { readings: readonly Reading[] }) {
  const { formatMoreReadings, paremia } = useMessages(dayMessages);
  const { formatPericope } = useMessages(readingsMessages);
  const edition = useSetting('edition');
  const listedCount = readings.length > MAX_LISTED_COUNT ? 1 : readings.length;
  const nextReading = readings[listedCount];

  function formatLines({ kind, ref, pericopeNumber }: Reading): { title: string; detail: string | null } {
    // A Romanian reference has no pericope number, and its unabbreviated book name takes the first line.
    if (edition === 'ro') return { title: ref.replace(/ (?=\d)/, '\n'), detail: null };
    if (kind === 'oldTestament') return { title: ref, detail: paremia };
    return { title: ref, detail: pericopeNumber === null ? null : formatPericope(pericopeNumber) };
  }

  return (
    <>
      {readings.slice(0, listedCount).map((reading, index) => (
        <ReadingLink key={index} reading={reading} {...formatLines(reading)} />
      ))}
      {nextReading && (
        <ReadingLink
          reading={nextReading}
          title={formatMoreReadings(readings.length - listedCount)}
          detail={null}
        />
      )}
    </>
  );
}

/** A column for each group of the Readings tab. More than three groups form rows of two. */
export function ReadingLinks({ readings, width }: { readings: readonly Reading[]; width: number }) {
  const { services, readingKinds } = useMessages(liturgyMessages);
  const narrowColumnWidth = Math.max(NARROW_COLUMN_WIDTH * useInterfaceScale(), width / 3 - COLUMN_GAP);
  const groups = groupReadings(readings, getReadingGroupId);
  const groupTitles = { ...services, ...readingKinds };
  if (readings.length === 0) return null;
  return (
    <>
      <Divider marginVertical="$xs" />
      <XStack
        flexWrap="wrap"
        justifyContent="space-between"
        columnGap={COLUMN_GAP}
        rowGap="$md"
        marginBottom={-SPACE.xs}
      >
        {groups.map((group) => (
          <YStack
            key={group.id}
            flexGrow={1}
            flexBasis={groups.length > 3 ? '45%' : 'auto'}
            maxWidth={groups.length === 3 ? narrowColumnWidth : '100%'}
          >
            <AppText variant="label" baseSize={11} letterSpacing={0.4} color="$secondaryText">
              {groupTitles[group.id]}
            </AppText>
            <GroupLinks readings={group.readings} />
          </YStack>
        ))}
      </XStack>
    </>
  );
}
