import { router, type Href } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gauge from 'lucide-react-native/icons/gauge';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccentPanel, Column, Icon, Row, Tappable, Txt, type Glyph } from '@/components/ui';
import { useLinkUp } from '@/state/link/useLinkUp';
import { activeExercises } from '@/state/lookups';
import { useLogbook } from '@/state/useLogbook';
import { CORNER, SPACE, useColours } from '@/theme';

interface Step {
  name: string;
  icon: Glyph;
  title: string;
  advice?: string;
  /** Absent where the screen's main button is the way on. */
  link?: { label: string; to: Href };
}

const FIRST_SET: Step = {
  name: 'Lift',
  icon: Gauge,
  title: 'Ready for your first set',
  advice: 'Clip the cord to the bar, start a session and lift.',
};
const STEPS: Step[] = [
  { name: 'Athlete', icon: User, title: 'See the speed of every lift' },
  {
    name: 'Exercise',
    icon: Dumbbell,
    title: 'What will you lift?',
    link: { label: 'Add an exercise', to: '/exercise-form' },
  },
  {
    name: 'Encoder',
    icon: Bluetooth,
    title: 'Switch your encoder on',
    link: { label: 'Find my encoder', to: '/device' },
  },
  FIRST_SET,
];

/** Leads from an empty app to the first set. */
export function FirstRunCard({ hasAthlete }: { hasAthlete: boolean }): ReactElement {
  const { onFill } = useColours();
  const hasExercise = useLogbook(activeExercises).length > 0;
  const done = [hasAthlete, hasExercise, useLinkUp(), false];
  const next = done.indexOf(false);
  const { title, advice, link } = STEPS[next] ?? FIRST_SET;

  return (
    <AccentPanel testID="first run" style={styles.card}>
      <Column gap="xs">
        <Txt type="capitals" colour="onFillMuted">
          {`Step ${next + 1} of ${STEPS.length}`}
        </Txt>
        <Txt role="heading" aria-level={2} type="heading" colour="onFill">
          {title}
        </Txt>
        {advice ? <Txt colour="onFillMuted">{advice}</Txt> : null}
      </Column>
      <Row gap="s">
        {STEPS.map((step, place) => (
          <StepMark key={step.name} step={step} done={done[place]} current={place === next} />
        ))}
      </Row>
      {link && (
        <Tappable
          onPress={() => router.navigate(link.to)}
          style={[styles.link, { backgroundColor: onFill }]}
        >
          <Column grow>
            <Txt type="strong" colour="fillEnd">
              {link.label}
            </Txt>
          </Column>
          <Icon icon={ChevronRight} colour="fillEnd" size={18} />
        </Tappable>
      )}
    </AccentPanel>
  );
}

interface StepMarkProps {
  step: Step;
  done?: boolean;
  current: boolean;
}

function StepMark({ step, done, current }: StepMarkProps): ReactElement {
  const { onFill, onFillWash } = useColours();
  return (
    <Column
      grow
      accessible
      role="img"
      aria-label={`${step.name}: ${done ? 'done' : 'to do'}`}
      gap="xs"
    >
      <View style={[styles.rule, { backgroundColor: done || current ? onFill : onFillWash }]} />
      <Icon icon={done ? Check : step.icon} colour="onFill" />
      <Txt type="caption" colour="onFill" numberOfLines={1} adjustsFontSizeToFit>
        {step.name}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.l },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: CORNER.control,
  },
  rule: { height: 6, marginBottom: SPACE.xs, borderRadius: CORNER.round },
});
